import { createMicrophone } from './microphone/device-microphone';
import { createSound } from './sound/device-sound';
import { createFileStore } from './storage/device-files';

export const deviceServices = () => ({
  microphone: createMicrophone(),
  sound: createSound(),
  files: createFileStore(),
});
