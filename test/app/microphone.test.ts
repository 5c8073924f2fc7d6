import { Platform } from 'react-native';

import { createMicrophone } from '@/lib/microphone/device-microphone';

import { expoAudio, recorder } from './support/phone-audio';

const newListener = () => ({ onSamples: jest.fn(), onInterrupted: jest.fn() });

test('the phone streams samples alone, with both of the recorder’s files turned off', async () => {
  const listener = newListener();
  const stream = await createMicrophone().open(listener, { mayAsk: true });
  expect(recorder.startRecording.mock.lastCall[0].output).toEqual({
    primary: { enabled: false },
    compressed: { enabled: false },
  });

  const wavHeader = Array(Platform.OS === 'android' ? 22 : 0).fill(0.9);
  recorder.events.emit('AudioData', { pcmFloat32: [...wavHeader, 0.5, -0.5] });
  recorder.events.emit('AudioData', { pcmFloat32: [0.25] });
  await stream.close();
  recorder.events.emit('AudioData', { pcmFloat32: [1] });
  expect(listener.onSamples.mock.calls).toEqual([
    [Float32Array.of(0.5, -0.5), 44100],
    [Float32Array.of(0.25), 44100],
  ]);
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
  expoAudio.getRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(createMicrophone().open(newListener(), { mayAsk })).rejects.toMatchObject({
    failure: 'denied',
  });
  expect(expoAudio.requestRecordingPermissionsAsync).toHaveBeenCalledTimes(Number(mayAsk));
});
