import {StyleSheet} from 'react-native';
import Row from '@components/layout/Row';
import AppText from '@components/text/AppText';
import Icon from '@components/text/Icon';
import {RADII, SPACING} from '@constants/theme';
import {useTheme} from '@providers/ThemeProvider';

/** `tone` is success, warning, danger, info or neutral. */
export default function Badge({tone, icon, text}) {
  const {colors} = useTheme();
  const backgroundColor = colors[`${tone}Background`];
  return (
    <Row gap="xs" style={[styles.badge, {backgroundColor}]}>
      <Icon name={icon} size={14} color={`${tone}Text`} />
      <AppText variant="label" color={`${tone}Text`}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.badge,
  },
});
