import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import IconButton from '@components/buttons/IconButton';
import Card from '@components/cards/Card';
import IconCircle from '@components/cards/IconCircle';
import Badge from '@components/feedback/Badge';
import Divider from '@components/layout/Divider';
import Row from '@components/layout/Row';
import Stack from '@components/layout/Stack';
import AppText from '@components/text/AppText';
import Icon from '@components/text/Icon';
import Quantity from '@components/text/Quantity';
import {SPACING} from '@constants/theme';
import {isReviewDue} from '@domain/referenceValues';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectToday} from '@redux/selectors/session';
import {referenceValueReset} from '@redux/slices/referenceValuesSlice';

const REFERENCE_ICONS = {
  dailyRestHours: 'weather-night',
  weeklyRestDays: 'calendar-week',
  annualLeaveDays: 'beach',
};

function ReviewDate({reference}) {
  const {t, formatDate} = useLocalizer();
  const date = formatDate(reference.lastReviewed);
  return reference.userEdited ? (
    <Badge
      tone="warning"
      icon="pencil-outline"
      text={t('reference.edited', {date})}
    />
  ) : (
    <Row gap="xs" style={styles.shrinking}>
      <Icon name="calendar-check-outline" size={16} color="textSecondary" />
      <AppText variant="caption" color="textSecondary">
        {t('reference.reviewed', {date})}
      </AppText>
    </Row>
  );
}

export default function ReferenceCard({reference, onEdit}) {
  const {t, formatList, formatNumber} = useLocalizer();
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const {key, value, userEdited} = reference;
  const title = t(`reference.${key}.title`);

  return (
    <Card variant="grouped" style={styles.card}>
      <Row>
        <IconCircle icon={REFERENCE_ICONS[key]} />
        <Stack isFlexible>
          <AppText variant="label" color="textSecondary">
            {title}
          </AppText>
          <Quantity
            i18nKey={`reference.${key}.value`}
            values={{count: value, value: formatNumber(value)}}
            emphasis={{variant: 'statistic'}}
          />
        </Stack>
        <IconButton
          icon="pencil-outline"
          color="primaryText"
          label={t('reference.edit', {title})}
          onPress={onEdit}
        />
      </Row>
      <AppText variant="caption" color="textSecondary">
        {t(`reference.${key}.help`)}
      </AppText>
      {isReviewDue(reference, today) && (
        <Row>
          <Badge
            tone="danger"
            icon="calendar-alert"
            text={t('reference.reviewDue')}
          />
        </Row>
      )}
      <Stack gap="xs">
        <Divider />
        <Row gap="sm" style={styles.footer}>
          <Row style={styles.reviewDate}>
            <ReviewDate reference={reference} />
          </Row>
          <Button
            variant="text"
            title={t('reference.reset')}
            label={formatList([t('reference.reset'), title])}
            isDisabled={!userEdited}
            onPress={() => dispatch(referenceValueReset(key))}
          />
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, paddingTop: 14, paddingBottom: SPACING.xs},
  footer: {flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0},
  reviewDate: {maxWidth: '100%', paddingVertical: SPACING.sm},
  shrinking: {flexShrink: 1},
});
