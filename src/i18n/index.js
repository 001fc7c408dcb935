import { createInstance } from 'i18next';

import en from './locales/en';
import es from './locales/es';

const RESOURCES = { en, es };
const FALLBACK_LANGUAGE = 'en';

export const LANGUAGES = Object.keys(RESOURCES);

/** Returns `languageCode` if the app has that language, or else English. */
export function resolveLanguage(languageCode) {
  return LANGUAGES.includes(languageCode) ? languageCode : FALLBACK_LANGUAGE;
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: RESOURCES,
    defaultNS: 'common',
    initAsync: false,
    // HTML escaping is off because React Native does not parse markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
