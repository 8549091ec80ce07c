import {StyleSheet, View} from 'react-native';
import Icon from '@components/text/Icon';
import {RADII} from '@constants/theme';
import {useTheme} from '@providers/ThemeProvider';

/** `children` replace the icon. */
export default function IconCircle({icon, tone = 'info', size = 40, children}) {
  const backgroundColor = useTheme().colors[`${tone}Background`];
  return (
    <View
      aria-hidden
      style={[styles.circle, {width: size, height: size, backgroundColor}]}>
      {children ?? (
        <Icon
          name={icon}
          size={Math.round(size * 0.54)}
          color={`${tone}Text`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
