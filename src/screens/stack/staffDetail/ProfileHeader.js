import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Avatar from '@components/cards/Avatar';
import Badge from '@components/feedback/Badge';
import Row from '@components/layout/Row';
import Stack from '@components/layout/Stack';
import AppText from '@components/text/AppText';
import {GUTTER, SPACING} from '@constants/theme';
import {isFormerStaff} from '@domain/employment';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectToday} from '@redux/selectors/session';

const MAX_TITLE_LENGTH = 24;
// The header does not scroll, so it must leave room for the records below it.
const MAX_FONT_SCALE = 1.3;

export default function ProfileHeader({staff}) {
  const {t, formatEmployment} = useLocalizer();
  const today = useSelector(selectToday);
  return (
    <Row style={styles.header}>
      <Avatar staff={staff} size={56} />
      <Stack isFlexible>
        <AppText
          variant={staff.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          role="heading"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isUserText>
          {staff.name}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatEmployment(staff)}
        </AppText>
        {isFormerStaff(staff, today) && (
          <Row style={styles.badge}>
            <Badge
              tone="neutral"
              icon="account-arrow-right-outline"
              text={t('staff.formerBadge')}
            />
          </Row>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: GUTTER, paddingBottom: SPACING.sm},
  badge: {marginTop: SPACING.xs},
});
