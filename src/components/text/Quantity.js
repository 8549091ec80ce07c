import {Trans} from 'react-i18next';
import {useLocalizer} from '@providers/LocalizationProvider';
import AppText from './AppText';
import {getFontStyle} from './fonts';

/** Renders the translation `i18nKey` with its `<b>` part emphasised. */
export default function Quantity({i18nKey, values, emphasis, ...textProps}) {
  const {language} = useLocalizer();
  // A phone takes the line height from the outer text, and would clip the emphasis.
  const {lineHeight} = getFontStyle({
    language,
    variant: emphasis.variant ?? 'body',
  });
  return (
    <AppText {...textProps} style={{lineHeight}}>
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
