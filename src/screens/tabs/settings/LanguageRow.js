import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import {useSheet} from '@components/sheets/useSheet';
import {LANGUAGE_SETTINGS} from '@constants/options';
import {useLocalizer} from '@providers/LocalizationProvider';
import {useTheme} from '@providers/ThemeProvider';
import {selectSettings, selectSystemLocale} from '@redux/selectors/session';
import {changeLanguage} from '@redux/thunks/language';
import {getLanguageDirection, resolveLanguage} from '@translations/language';
import ChoiceRow from './ChoiceRow';

function RestartSheet({onConfirm, onClosed}) {
  const {t} = useLocalizer();
  return (
    <ConfirmSheet
      sheet={useSheet(onClosed)}
      icon="restart"
      title={t('settings.restart.title')}
      message={t('settings.restart.message')}
      confirmTitle={t('actions.restart')}
      onConfirm={onConfirm}
    />
  );
}

export default function LanguageRow() {
  const {t} = useLocalizer();
  const dispatch = useDispatch();
  const {direction} = useTheme();
  const {language} = useSelector(selectSettings);
  const {locales} = useSelector(selectSystemLocale);
  const [pendingLanguage, setPendingLanguage] = useState(null);

  function handleSelect(value) {
    if (getLanguageDirection(resolveLanguage(value, locales)) === direction) {
      dispatch(changeLanguage(value));
    } else {
      setPendingLanguage(value);
    }
  }

  return (
    <>
      <ChoiceRow
        icon="translate"
        title={t('settings.language')}
        options={LANGUAGE_SETTINGS.map(value => ({
          value,
          title: t(`languages.${value}`),
        }))}
        value={language}
        onSelect={handleSelect}
      />
      {pendingLanguage && (
        <RestartSheet
          onConfirm={() => dispatch(changeLanguage(pendingLanguage))}
          onClosed={() => setPendingLanguage(null)}
        />
      )}
    </>
  );
}
