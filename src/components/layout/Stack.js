import {StyleSheet, View} from 'react-native';
import {SPACING} from '@constants/theme';

/** Lays its children top to bottom. `gap` is a SPACING key, or none. */
export default function Stack({gap, isFlexible = false, style, ...viewProps}) {
  return (
    <View
      {...viewProps}
      style={[{gap: SPACING[gap]}, isFlexible && styles.flexible, style]}
    />
  );
}

const styles = StyleSheet.create({flexible: {flex: 1}});
