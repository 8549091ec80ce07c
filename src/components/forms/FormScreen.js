import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '@components/buttons/Button';
import IconButton from '@components/buttons/IconButton';
import Footer from '@components/layout/Footer';
import Header from '@components/layout/Header';
import {pageStyles} from '@components/layout/pageStyles';
import Screen from '@components/layout/Screen';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import {useSheet} from '@components/sheets/useSheet';
import {SPACING} from '@constants/theme';
import {useLocalizer} from '@providers/LocalizationProvider';
import FormScrollView from './FormScrollView';

function DiscardSheet({onDiscard, onClosed}) {
  const {t} = useLocalizer();
  return (
    <ConfirmSheet
      sheet={useSheet(onClosed)}
      icon="pencil-off-outline"
      title={t('discard.title')}
      message={t('discard.message')}
      cancelTitle={t('discard.keepEditing')}
      confirmTitle={t('discard.confirm')}
      isDestructive
      onConfirm={onDiscard}
    />
  );
}

/** `form` comes from useForm. `onDelete` adds a delete button to the header. */
export default function FormScreen({title, form, onDelete, children}) {
  const {t} = useLocalizer();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(form.isDirty, ({data}) => {
    if (form.isFinishedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return (
    <Screen
      header={
        <Header title={title} onBack={() => navigation.goBack()}>
          {onDelete && (
            <IconButton
              icon="trash-can-outline"
              color="dangerText"
              label={t('actions.delete')}
              onPress={onDelete}
            />
          )}
        </Header>
      }>
      {/* Edge-to-edge Android does not resize the window for the keyboard. The
          offset lets the keyboard cover the footer's home-indicator padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={Math.min(0, SPACING.md - insets.bottom)}
        style={pageStyles.fill}>
        <FormScrollView>{children}</FormScrollView>
        <Footer>
          <Button title={t('actions.save')} onPress={form.submit} />
        </Footer>
      </KeyboardAvoidingView>
      {blockedAction && (
        <DiscardSheet
          onDiscard={() => navigation.dispatch(blockedAction)}
          onClosed={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
