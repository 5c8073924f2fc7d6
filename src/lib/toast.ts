import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { errorText } from './i18n/error-text';

type ToastAction = { label: string; onPress: () => void };
type Toast = { text: string; action?: ToastAction };

const SHORTEST_MS = 2200;
const READING_MS_PER_LETTER = 60;
const WITH_ACTION_MS = 6000;

const useStore = create<{ current: Toast | null }>(() => ({ current: null }));
export const useCurrentToast = () => useStore((state) => state.current);

let timer: ReturnType<typeof setTimeout> | undefined;

export const toast = {
  show(text: string, action?: ToastAction) {
    clearTimeout(timer);
    useStore.setState({ current: { text, action } });
    AccessibilityInfo.announceForAccessibility(text);
    const least = action ? WITH_ACTION_MS : SHORTEST_MS;
    timer = setTimeout(toast.hide, Math.max(least, text.length * READING_MS_PER_LETTER));
  },
  error: (error: unknown) => toast.show(errorText(error)),
  hide: () => useStore.setState({ current: null }),
};
