import { rememberedStore } from '@/lib/storage/remembered';

const useStore = rememberedStore<{ centre: number | null }>('singing.voice', { centre: null });

/** The middle of the singer's range as a MIDI note, or null until they have chosen. */
export const useVoiceCentre = () => useStore((state) => state.centre);

export const setVoiceCentre = (centre: number) => void useStore.setState({ centre });
