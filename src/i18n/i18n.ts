import {createInstance} from 'i18next';
import {en} from './en/en';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // Text is never HTML here. `skipOnVariables` keeps braces in a user's text literal.
  interpolation: {escapeValue: false, skipOnVariables: true},
});

/** For code outside components, which use `useTranslation`. */
export const t = i18n.getFixedT(null, 'translation');
