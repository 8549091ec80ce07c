import Button from '@components/buttons/Button';
import IconCircle from '@components/cards/IconCircle';
import Columns from '@components/layout/Columns';
import AppText from '@components/text/AppText';
import {useLocalizer} from '@providers/LocalizationProvider';
import Sheet from './Sheet';

/** `onConfirm` runs after the sheet has closed. */
export default function ConfirmSheet({
  sheet,
  icon,
  title,
  message,
  confirmTitle,
  cancelTitle,
  isDestructive = false,
  onConfirm,
  children,
}) {
  const {t} = useLocalizer();
  return (
    <Sheet
      sheet={sheet}
      title={title}
      leading={
        <IconCircle icon={icon} tone={isDestructive ? 'danger' : 'info'} />
      }
      footer={
        <Columns>
          <Button
            variant="outline"
            title={cancelTitle ?? t('actions.cancel')}
            onPress={sheet.close}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            title={confirmTitle}
            onPress={() => sheet.closeThen(onConfirm)}
          />
        </Columns>
      }>
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </Sheet>
  );
}
