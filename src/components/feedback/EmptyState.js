import {StyleSheet, View} from 'react-native';
import IconCircle from '@components/cards/IconCircle';
import Stack from '@components/layout/Stack';
import AppText from '@components/text/AppText';
import {SPACING} from '@constants/theme';

/** Fills the free space of a page. `illustration` replaces the icon. */
export default function EmptyState({
  icon,
  tone = 'info',
  illustration = <IconCircle icon={icon} tone={tone} size={88} />,
  title,
  message,
  children,
}) {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>{illustration}</View>
      <Stack gap="sm">
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </Stack>
      {children && <Stack gap="md">{children}</Stack>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  illustration: {alignItems: 'center'},
});
