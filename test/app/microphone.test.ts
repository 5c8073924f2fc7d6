import { AudioStudioModule as recorder } from '@siteed/audio-studio';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createMicrophone } from '@/lib/microphone/device-microphone';
import { keepSounding } from '@/lib/sound/audio-session';

jest.mock('@siteed/audio-studio', () => {
  const events = new (jest.requireActual('node:events').EventEmitter)();
  return {
    AudioStudioModule: {
      events,
      startRecording: jest.fn(async () => ({ sampleRate: 44100 })),
      stopRecording: jest.fn(async () => ({})),
      addListener(name, listener) {
        events.on(name, listener);
        return { remove: () => events.off(name, listener) };
      },
    },
  };
});
jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  getRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const newListener = () => ({ onSamples: jest.fn(), onInterrupted: jest.fn() });

test('the phone streams samples, with both of the recorder’s files turned off', async () => {
  const listener = newListener();
  const stream = await createMicrophone().open(listener, { mayAsk: true });
  expect(recorder.startRecording.mock.lastCall[0].output).toEqual({
    primary: { enabled: false },
    compressed: { enabled: false },
  });

  recorder.events.emit('AudioData', { pcmFloat32: [0.5, -0.5] });
  await stream.close();
  recorder.events.emit('AudioData', { pcmFloat32: [1] });
  expect(listener.onSamples.mock.calls).toEqual([[Float32Array.of(0.5, -0.5), 44100]]);
  expect(recorder.stopRecording).toHaveBeenCalledTimes(1);
});

test('a call interrupts the stream', async () => {
  const listener = newListener();
  const stream = await createMicrophone().open(listener, { mayAsk: true });
  recorder.events.emit('onRecordingInterrupted', { reason: 'phoneCall', isPaused: true });
  expect(listener.onInterrupted).toHaveBeenCalledTimes(1);
  await stream.close();
});

test.each([false, true])('without the permission it is denied (may ask: %s)', async (mayAsk) => {
  getRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(createMicrophone().open(newListener(), { mayAsk })).rejects.toMatchObject({
    failure: 'denied',
  });
  expect(requestRecordingPermissionsAsync).toHaveBeenCalledTimes(Number(mayAsk));
});

test('on iOS, a sound goes on after the microphone opens and after it closes', async () => {
  const resume = jest.fn();
  const letGo = keepSounding(resume);
  const stream = await createMicrophone().open(newListener(), { mayAsk: true });
  await stream.close();
  letGo();
  expect(resume).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 2 : 0);
});
