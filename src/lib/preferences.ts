import type { Language } from '@salterio/core/contracts/common';

import type { Accent, Scheme } from '@/constants/colors';

import { deviceLanguageCode } from './device-language';
import { rememberedStore } from './storage/remembered';

export type Appearance = Scheme | 'system';
type Preferences = { language: Language | null; appearance: Appearance; accent: Accent };

const useStore = rememberedStore<Preferences>('preferences', {
  language: null,
  appearance: 'system',
  accent: 'sky',
});

const deviceLanguage: Language = deviceLanguageCode() === 'pt' ? 'pt' : 'es';
const languageOf = (state: Preferences) => state.language ?? deviceLanguage;

export const useLanguage = () => useStore(languageOf);
export const useAppearance = () => useStore((state) => state.appearance);
export const useAccent = () => useStore((state) => state.accent);

export const preferenceActions = {
  language: () => languageOf(useStore.getState()),
  change: (changes: Partial<Preferences>) => void useStore.setState(changes),
  subscribe: (listener: () => void) => useStore.subscribe(listener),
};
