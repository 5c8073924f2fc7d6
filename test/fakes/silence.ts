import type { Microphone } from '@/lib/microphone/microphone';
import type { Sound } from '@/lib/sound/sound';

export const silentMicrophone: Microphone = { open: async () => ({ close: async () => {} }) };

export const silentSound: Sound = {
  play: () => ({ stop() {}, positionSeconds: () => 0, done: Promise.resolve('ended') }),
};
