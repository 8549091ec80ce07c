import {StyleSheet} from 'react-native';
import Row from '@components/layout/Row';
import AppText from '@components/text/AppText';
import {SPACING} from '@constants/theme';
import {useLocalizer} from '@providers/LocalizationProvider';
import Card from './Card';
import IconCircle from './IconCircle';

// A longer value, such as "169 h 45 min", would wrap at the statistic size.
const MAX_STATISTIC_LENGTH = 7;

export default function StatTile({value, caption, icon, tone, onPress}) {
  const {t} = useLocalizer();
  const isLong = value.length > MAX_STATISTIC_LENGTH;
  return (
    <Card
      variant="outlined"
      label={t('format.labelledValue', {label: caption, value})}
      onPress={onPress}
      style={styles.tile}>
      <Row gap="xs" style={styles.valueRow}>
        <AppText variant={isLong ? 'heading' : 'statistic'}>{value}</AppText>
        <IconCircle icon={icon} tone={tone} size={36} />
      </Row>
      <AppText variant="label" color="textSecondary">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, gap: SPACING.xs, paddingVertical: SPACING.md},
  valueRow: {justifyContent: 'space-between'},
});
