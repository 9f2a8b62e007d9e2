import './plural-rules';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { isolateRightToLeft } from './bidi.ts';

// React never treats a string as markup, so `escape` replaces the default HTML escaping.
const i18n = createInstance({
  lng: 'en',
  resources: {},
  initAsync: false,
  interpolation: { escape: isolateRightToLeft },
});
void i18n.use(initReactI18next).init();

type KeyOf<Strings> = keyof Strings extends infer Key
  ? Key extends `${infer Stem}_${'zero' | 'one' | 'other'}`
    ? Stem
    : Key
  : never;

export type Translate<Strings> = (
  key: KeyOf<Strings>,
  values?: Record<string, string | number | null | undefined>,
) => string;

/**
 * Registers a feature's English strings and returns its typed `t` hook. They load with the feature's
 * code, so the first screen does not carry the words of all the others.
 */
export function defineStrings<Strings extends Record<string, string>>(
  namespace: string,
  english: Strings,
) {
  i18n.addResourceBundle('en', namespace, english);
  return function useStrings() {
    return useTranslation(namespace).t as unknown as Translate<Strings>;
  };
}
