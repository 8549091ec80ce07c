import {useSelector} from 'react-redux';
import {LANGUAGES} from '@constants/options';
import {countDaysBetween} from '@domain/calendar';
import {getDeadlineGroup} from '@domain/deadlines';
import {isFormerStaff} from '@domain/employment';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectToday} from '@redux/selectors/session';

const GROUP_BADGES = {
  expired: {tone: 'danger', icon: 'alert-circle-outline'},
  within7Days: {tone: 'danger', icon: 'clock-alert-outline'},
  within30Days: {tone: 'warning', icon: 'clock-outline'},
  within60Days: {tone: 'info', icon: 'clock-outline'},
  later: {tone: 'neutral', icon: 'calendar'},
};

const TYPE_ICONS = {
  visa: 'passport',
  contract: 'file-sign',
  other: 'file-document-outline',
};

export const SUGGESTION_ICONS = {
  emiratesId: 'card-account-details-outline',
  passport: 'passport-biometric',
  healthInsurance: 'shield-plus-outline',
  drivingLicence: 'steering',
  probationEnd: 'flag-checkered',
};

function getDeadlineIcon({type, label}, t) {
  const suggestion =
    type === 'other' &&
    Object.keys(SUGGESTION_ICONS).find(key =>
      LANGUAGES.some(lng => t(`deadlineSuggestions.${key}`, {lng}) === label),
    );
  return SUGGESTION_ICONS[suggestion] ?? TYPE_ICONS[type];
}

function formatDaysLeft(daysLeft, t, isBrief) {
  if (daysLeft === 0) {
    return t('deadlines.expiresToday');
  }
  const count = Math.abs(daysLeft);
  if (daysLeft < 0) {
    return t(isBrief ? 'deadlines.daysAgo' : 'deadlines.expiredDaysAgo', {
      count,
    });
  }
  return t(isBrief ? 'deadlines.daysLeftBrief' : 'deadlines.daysLeft', {count});
}

/** Returns the `label` and `icon` of `deadline`, and the props of its `badge`. */
export function useDeadlineAppearance(deadline, staff, {isBrief = false} = {}) {
  const {t, formatDeadlineLabel} = useLocalizer();
  const today = useSelector(selectToday);
  const daysLeft = countDaysBetween(today, deadline.expiryDate);
  const badge = isFormerStaff(staff, today)
    ? {
        tone: 'neutral',
        icon: 'account-arrow-right-outline',
        text: t('staff.formerBadge'),
      }
    : {
        ...GROUP_BADGES[getDeadlineGroup(deadline.expiryDate, today)],
        text: formatDaysLeft(daysLeft, t, isBrief),
      };
  return {
    label: formatDeadlineLabel(deadline),
    icon: getDeadlineIcon(deadline, t),
    badge,
  };
}
