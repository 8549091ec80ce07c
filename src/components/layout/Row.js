import {StyleSheet, View} from 'react-native';
import {SPACING} from '@constants/theme';

/** Lays its children side by side, vertically centred. `gap` is a SPACING key. */
export default function Row({gap = 'md', style, ...viewProps}) {
  return (
    <View {...viewProps} style={[styles.row, {gap: SPACING[gap]}, style]} />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
});
