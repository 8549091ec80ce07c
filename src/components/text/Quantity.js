import {Trans} from 'react-i18next';
import AppText from './AppText';

/** Renders the translation `i18nKey` with its `<b>` part emphasised. */
export default function Quantity({i18nKey, values, emphasis, ...textProps}) {
  return (
    <AppText {...textProps}>
      <Trans
        i18nKey={i18nKey}
        count={values.count}
        values={values}
        components={{b: <AppText {...emphasis} />}}
      />
    </AppText>
  );
}

/** Returns a Quantity translation as plain text, for an accessibility label. */
export function stripEmphasis(text) {
  return text.replace(/<\/?b>/g, '');
}
