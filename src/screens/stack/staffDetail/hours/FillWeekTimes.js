import {useState} from 'react';
import Card from '@components/cards/Card';
import IconCircle from '@components/cards/IconCircle';
import SummaryRow from '@components/cards/SummaryRow';
import {formatShift} from '@components/hours/hoursText';
import ShiftFields from '@components/hours/ShiftFields';
import Icon from '@components/text/Icon';
import {useLocalizer} from '@providers/LocalizationProvider';

/** The times that Fill week applies. A tap turns the summary into its fields. */
export default function FillWeekTimes({shifts, onChange}) {
  const localizer = useLocalizer();
  const {t, formatList} = localizer;
  const [isEditing, setIsEditing] = useState(false);
  const lines = shifts.map(shift => formatShift(shift, localizer));

  const changeShift = (changedIndex, changes) =>
    onChange(
      shifts.map((shift, index) =>
        index === changedIndex ? {...shift, ...changes} : shift,
      ),
    );

  if (isEditing) {
    return shifts.map((shift, index) => (
      <Card key={index} variant="outlined">
        <ShiftFields
          shift={shift}
          onChange={changes => changeShift(index, changes)}
        />
      </Card>
    ));
  }
  return (
    <Card
      variant="outlined"
      label={formatList([t('fillWeek.changeTimes'), ...lines])}
      onPress={() => setIsEditing(true)}>
      <SummaryRow
        leading={<IconCircle icon="clock-outline" />}
        title={t('fillWeek.times')}
        subtitle={lines.join('\n')}
        accessory={<Icon name="pencil-outline" color="primaryText" />}
      />
    </Card>
  );
}
