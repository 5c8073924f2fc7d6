import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createMicrophone } from '@/lib/microphone/device-microphone';
import { createSound } from '@/lib/sound/device-sound';

import { expoAudio, pauseAll, phone, players, recorder, statuses } from './support/phone-audio';

const folder = new Directory(Paths.cache, 'sounds');

async function play(options = { loop: true }) {
  const playback = createSound().play({ samples: new Float32Array(8), sampleRate: 8 }, options);
  await statuses();
  return playback;
}

const listen = () =>
  createMicrophone().open({ onSamples() {}, onInterrupted() {} }, { mayAsk: true });

afterEach(() => {
  phone.inCall = false;
  expect(players).toEqual([]);
  expect(folder.list()).toEqual([]);
});

test('a sound plays to its end, and clears what a killed app left', async () => {
  folder.create();
  new File(folder, '7.wav').write('a recording');
  const { done } = await play({ loop: false });
  players[0].reachEnd();
  expect(await done).toBe('ended');
});

test.each([false, true])('a call stops a sound (loop: %s)', async (loop) => {
  const { done } = await play({ loop });
  pauseAll();
  expect(await done).toBe('stopped');
});

test('a player that fails rejects', async () => {
  const { done } = await play();
  players[0].report({ error: 'Cannot Open' });
  await expect(done).rejects.toThrow('failed');
});

if (Platform.OS === 'ios') {
  test('a sound outlasts the recorder’s start and its stop, but not a call after them', async () => {
    const { done } = await play();
    recorder.startRecording.mockImplementationOnce(async () => {
      pauseAll();
      await statuses();
      return {};
    });
    const stream = await listen();
    expect(players[0].paused).toBe(false);

    expoAudio.setAudioModeAsync.mockClear();
    await stream.close();
    expect(expoAudio.setAudioModeAsync).toHaveBeenCalledTimes(1);
    // The recorder's other thread closes the session whenever it likes.
    await statuses();
    pauseAll();
    await statuses();
    expect(players[0].paused).toBe(false);

    pauseAll();
    expect(await done).toBe('stopped');
  });

  test('a call that ends the recording stops the sound too', async () => {
    const stream = await listen();
    const { done } = await play();
    phone.inCall = true;
    await stream.close();
    pauseAll();
    expect(await done).toBe('stopped');
  });
}
