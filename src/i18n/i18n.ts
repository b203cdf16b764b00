import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { deviceLanguage } from '../services/deviceLanguage';
import { LANGUAGES, usePreferences } from '../stores/preferences';
import * as messages from './messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: {
      [Feature in keyof typeof messages]: (typeof messages)[Feature]['es'];
    };
  }
}

const chosenLanguage = () =>
  usePreferences.getState().language ?? deviceLanguage(LANGUAGES) ?? 'es';

const textsIn = (language: (typeof LANGUAGES)[number]) =>
  Object.fromEntries(
    Object.entries(messages).map(([name, texts]) => [name, texts[language]]),
  );

export const i18n = createInstance();

/** Types rule out a missing key, except one made from a newer server's reason, kind or status. */
function textForUnknown(key: string): string {
  if (/\b(reasons|causes)\./.test(key)) {
    return i18n.t('unknown.reason');
  }
  return i18n.t(
    /(status|kind|type|categor|method)\w*\.[^.]*$/i.test(key)
      ? 'unknown.label'
      : 'unknown.sentence',
  );
}

export function startI18n() {
  i18n.use(initReactI18next).init({
    lng: chosenLanguage(),
    resources: { es: textsIn('es'), en: textsIn('en') },
    defaultNS: 'common',
    initAsync: false,
    parseMissingKeyHandler: textForUnknown,
    // React already keeps text from becoming markup.
    interpolation: { escapeValue: false },
  });
  usePreferences.subscribe(() => {
    if (chosenLanguage() !== i18n.language) {
      i18n.changeLanguage(chosenLanguage());
    }
  });
}
