import {useState} from 'react';
import Button from '@components/buttons/Button';
import Columns from '@components/layout/Columns';
import {useLocalizer} from '@providers/LocalizationProvider';
import Sheet from './Sheet';
import {useSheet} from './useSheet';

/** Holds a picker wheel's value until Done. `renderWheel(value, setValue)`. */
export default function WheelSheet({
  title,
  initialValue,
  renderWheel,
  onDone,
  onClosed,
}) {
  const {t} = useLocalizer();
  const sheet = useSheet(onClosed);
  const [value, setValue] = useState(initialValue);

  const handleDone = () => {
    onDone(value);
    sheet.close();
  };

  return (
    <Sheet
      sheet={sheet}
      title={title}
      footer={
        <Columns>
          <Button
            variant="outline"
            title={t('actions.cancel')}
            onPress={sheet.close}
          />
          <Button title={t('actions.done')} onPress={handleDone} />
        </Columns>
      }>
      {renderWheel(value, setValue)}
    </Sheet>
  );
}
