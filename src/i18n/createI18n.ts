import {createInstance, type i18n as I18n} from 'i18next';
import {LANGUAGES, type Language} from '../types/text';
import app from './locales/en/app.json';
import lessons from './locales/en/lessons.json';

// Only English is read at launch; the others wait until they are wanted.
const LOCALE_FILES: Record<Language, () => Promise<{default: object}>[]> = {
  en: () => [],
  de: () => [
    import('./locales/de/app.json'),
    import('./locales/de/lessons.json'),
  ],
  es: () => [
    import('./locales/es/app.json'),
    import('./locales/es/lessons.json'),
  ],
};

export function createI18n(): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: {en: {translation: {...app, ...lessons}}},
    initAsync: false,
    // React Native shows text as text, and escaping would mangle "1/10".
    interpolation: {escapeValue: false},
  });
  return i18n;
}

export async function loadLanguage(i18n: I18n, language: Language) {
  for (const file of await Promise.all(LOCALE_FILES[language]())) {
    i18n.addResourceBundle(language, 'translation', file.default);
  }
}

/** The first of the phone's languages that the app speaks. */
export function bestLanguage(preferred: string[]): Language {
  const codes = preferred.map(tag => tag.split('-')[0]);
  return codes.flatMap(code => LANGUAGES.filter(l => l === code))[0] ?? 'en';
}
