import 'i18next';
import type app from './locales/en/app.json';
import type lessons from './locales/en/lessons.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof app & typeof lessons};
  }
}
