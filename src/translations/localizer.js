import {createDateFormatters} from './dateFormatters';
import {createI18n} from './i18n';
import {getLanguageDirection, resolveLocaleTag} from './language';
import {createNumberFormatters} from './numberFormatters';
import {createRecordFormatters} from './recordFormatters';

/**
 * Returns `t` and every formatter for one language. `systemLocale` is
 * `{locales, uses24HourClock}`, as the phone reports them.
 */
export function createLocalizer(language, systemLocale) {
  const i18n = createI18n(language);
  const context = {
    t: i18n.t,
    localeTag: resolveLocaleTag(language, systemLocale.locales),
    uses24HourClock: systemLocale.uses24HourClock,
  };
  const dateFormatters = createDateFormatters(context);
  return {
    ...context,
    i18n,
    language,
    direction: getLanguageDirection(language),
    ...dateFormatters,
    ...createNumberFormatters(context),
    ...createRecordFormatters({...context, ...dateFormatters}),
  };
}
