import {useDispatch} from 'react-redux';
import Button from '@components/buttons/Button';
import MessageScreen from '@components/layout/MessageScreen';
import {useLocalizer} from '@providers/LocalizationProvider';
import {restartAfterSave} from '@redux/thunks/lifecycle';

export default function UnexpectedErrorScreen() {
  const {t} = useLocalizer();
  const dispatch = useDispatch();
  return (
    <MessageScreen
      icon="alert-circle-outline"
      tone="danger"
      title={t('launch.unexpectedError.title')}
      message={t('launch.unexpectedError.message')}>
      <Button
        icon="restart"
        title={t('actions.restart')}
        onPress={() => dispatch(restartAfterSave())}
      />
    </MessageScreen>
  );
}
