// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { es } from './es-dictionary';
import { pt } from './pt-dictionary';
import { preferenceActions } from '../preferences';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof es };
  }
}

export async function setUpTranslations(): Promise<void> {
  await i18next.use(initReactI18next).init({
    lng: preferenceActions.language(),
    fallbackLng: 'es',
    resources: { es: { translation: es }, pt: { translation: pt } },
    // React shows text as text.
    interpolation: { escapeValue: false },
  });
  preferenceActions.subscribe(() => {
    const language = preferenceActions.language();
    if (language !== i18next.language) void i18next.changeLanguage(language);
  });
}
