import {createContext, useContext} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectLocalizer} from '@redux/selectors/session';

const LocalizerContext = createContext(null);

export function LocalizationProvider({children}) {
  const localizer = useSelector(selectLocalizer);
  return (
    <I18nextProvider i18n={localizer.i18n}>
      <LocalizerContext value={localizer}>{children}</LocalizerContext>
    </I18nextProvider>
  );
}

/** Returns `t` and the formatters of translations/localizer.js. */
export function useLocalizer() {
  return useContext(LocalizerContext);
}
