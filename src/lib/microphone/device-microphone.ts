import {
  AudioStudioModule,
  type RecordingConfig,
  type RecordingInterruptionEvent,
  type StartRecordingResult,
} from '@siteed/audio-studio';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { startRecorder, stopRecorder } from '@/lib/sound/audio-session';

import { type Microphone, MicrophoneError, type MicrophoneListener } from './microphone';
import { shareMicrophone } from './share-microphone';

type RecorderEvents = {
  /** Android sends a typed array and iOS a plain one. */
  AudioData: { pcmFloat32?: Float32Array | number[] };
  onRecordingInterrupted: RecordingInterruptionEvent;
};

/** The part of the library's module that we use; it is exported without types. */
type Recorder = {
  startRecording: (config: RecordingConfig) => Promise<StartRecordingResult>;
  stopRecording: () => Promise<unknown>;
  addListener: <Name extends keyof RecorderEvents>(
    name: Name,
    listener: (event: RecorderEvents[Name]) => void,
  ) => { remove: () => void };
};

const SAMPLE_RATE = 48000;

/** On iOS the library holds a whole recording in memory, 6 MB a minute, so we start a new one. */
const LONGEST_IOS_STREAM_MS = 15 * 60_000;

/** On Android the library sends a 44-byte WAV header as its first samples, which is a loud click. */
const HEADER_SAMPLES = Platform.OS === 'android' ? 22 : 0;

const STREAM_ONLY: RecordingConfig = {
  // Unless told not to, the library saves what it hears as a WAV file.
  output: { primary: { enabled: false }, compressed: { enabled: false } },
  sampleRate: SAMPLE_RATE,
  channels: 1,
  // Its conversion to floats misreads `pcm_32bit`.
  encoding: 'pcm_16bit',
  streamFormat: 'float32',
  interval: 50,
  keepAwake: false,
  // Its own change of microphone on iOS turns the voice filter on and plays through the earpiece.
  deviceDisconnectionBehavior: 'pause',
  android: { audioFocusStrategy: 'none' },
  ios: {
    audioSession: {
      category: 'PlayAndRecord',
      // No gain control or voice filter.
      mode: 'Measurement',
      categoryOptions: ['DefaultToSpeaker', 'MixWithOthers', 'AllowBluetoothA2DP', 'AllowAirPlay'],
    },
  },
};

async function startStream({ onSamples, onInterrupted }: MicrophoneListener) {
  const recorder: Recorder = AudioStudioModule;
  const { sampleRate = SAMPLE_RATE } = await startRecorder(() =>
    recorder.startRecording(STREAM_ONLY),
  );
  let skipped = HEADER_SAMPLES;
  const subscriptions = [
    recorder.addListener('AudioData', ({ pcmFloat32: samples }) => {
      if (!samples) return;
      onSamples(new Float32Array(samples).subarray(skipped), sampleRate);
      skipped = 0;
    }),
    recorder.addListener('onRecordingInterrupted', ({ isPaused }) => {
      if (isPaused) onInterrupted();
    }),
  ];
  const renewal =
    Platform.OS === 'ios' ? setTimeout(onInterrupted, LONGEST_IOS_STREAM_MS) : undefined;
  return {
    async close() {
      clearTimeout(renewal);
      subscriptions.forEach((subscription) => subscription.remove());
      // It rejects when the system has already ended the recording, which is all that we ask.
      await stopRecorder(() => recorder.stopRecording().catch(() => undefined));
    },
  };
}

export function createMicrophone(): Microphone {
  return shareMicrophone({
    async open(listener, { mayAsk }) {
      // Android pauses the app for every request, even one that it answers by itself.
      const granted =
        (await getRecordingPermissionsAsync()).granted ||
        (mayAsk && (await requestRecordingPermissionsAsync()).granted);
      if (!granted) throw new MicrophoneError('denied');
      try {
        return await startStream(listener);
      } catch (error) {
        throw new MicrophoneError('unavailable', error);
      }
    },
  });
}
