import './plural-rules';
import { memoize } from '@standup/domain/memoize';
import { createInstance } from 'i18next';
import { createContext, createElement, type ReactNode, use } from 'react';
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

const LanguageContext = createContext(i18n.language);

/** Calls `useTranslation` once for the app, because each call copies the i18next instance on mount. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  return createElement(LanguageContext, { value: useTranslation().i18n.language }, children);
}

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
  const getTranslate = memoize((language: string) => i18n.getFixedT(language, namespace));
  return function useStrings() {
    return getTranslate(use(LanguageContext)) as unknown as Translate<Strings>;
  };
}
