import './pluralRules';
import type { Language } from '@belfry/core/i18n/language';
import { createInstance } from 'i18next';
import { currentLanguage } from '@/store/languageStore';

const i18n = createInstance();
void i18n.init({
  initAsync: false,
  fallbackLng: 'en',
  resources: {},
  keySeparator: false,
  nsSeparator: false,
  showSupportNotice: false,
  // React escapes what it shows.
  interpolation: { escapeValue: false },
});

/** `count_one` and `count_other` are asked for as `count`. */
type Asked<Key> = Key extends `${infer Base}_${'one' | 'other' | 'zero'}` ? Base : Key;

export type Translate<Key> = (key: Key, values?: Readonly<Record<string, string | number>>) => string;

/** Gives the translator for a language; by default, the one in use. In a component, pass it to `useStrings`. */
export type Strings<Key> = (language?: Language) => Translate<Key>;

/** French sets a space before some signs and inside its quotation marks, where a line must not break. */
const keepSignsAttached = (text: string): string =>
  text.replace(/ ([:;?!%»])/g, '\u00A0$1').replace(/« /g, '«\u00A0');

/**
 * Declares a feature's strings, in i18next's syntax, beside the screens that use them, so that they load
 * together. The compiler refuses a string that one language lacks.
 */
export function defineStrings<Key extends string>(
  namespace: string,
  texts: { en: Record<Key, string>; fr: Record<NoInfer<Key>, string> },
): Strings<Asked<Key>> {
  const french = Object.entries<string>(texts.fr).map(([key, text]) => [key, keepSignsAttached(text)]);
  i18n.addResourceBundle('en', namespace, texts.en);
  i18n.addResourceBundle('fr', namespace, Object.fromEntries(french));
  return (language = currentLanguage()) =>
    (key, values) =>
      i18n.t(String(key), { ...values, lng: language, ns: namespace });
}
