import {useSelector} from 'react-redux';
import AppText from '@components/text/AppText';
import {isFormerStaff} from '@domain/employment';
import {selectToday} from '@redux/selectors/session';
import {selectAllStaff} from '@redux/selectors/staff';
import IconCircle from './IconCircle';

const AVATAR_TONES = ['info', 'success', 'warning'];

/** Two letters of a script without case would read as a word, so it gets one. */
function getInitials(name) {
  const letters = name
    .split(/\s+/)
    .map(word => /^\p{L}/u.exec(word)?.[0])
    .filter(Boolean);
  const [first = [...name][0]] = letters;
  const hasCase = letter => letter.toLowerCase() !== letter.toUpperCase();
  const last = hasCase(first) ? letters.slice(1).findLast(hasCase) : '';
  return `${first}${last ?? ''}`.toUpperCase();
}

export default function Avatar({staff, size = 48}) {
  const tone = useSelector(state =>
    isFormerStaff(staff, selectToday(state))
      ? 'neutral'
      : AVATAR_TONES[
          Math.max(0, selectAllStaff(state).indexOf(staff)) %
            AVATAR_TONES.length
        ],
  );
  return (
    <IconCircle tone={tone} size={size}>
      <AppText
        variant="heading"
        color={`${tone}Text`}
        maxFontSizeMultiplier={1}>
        {getInitials(staff.name)}
      </AppText>
    </IconCircle>
  );
}
