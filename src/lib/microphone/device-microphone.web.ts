import { createAudioContext } from '@/lib/sound/audio-context';

import { type Microphone, MicrophoneError, type MicrophoneListener } from './microphone';
import { shareMicrophone } from './share-microphone';

/** Runs on the audio thread, and gathers its 128-sample blocks into pieces worth a message. */
const CAPTURE_WORKLET = `
registerProcessor('capture', class extends AudioWorkletProcessor {
  piece = new Float32Array(2048);
  filled = 0;

  process([[block]]) {
    if (!block) return true;
    this.piece.set(block, this.filled);
    this.filled = (this.filled + block.length) % this.piece.length;
    if (this.filled === 0) this.port.postMessage(this.piece);
    return true;
  }
});`;

/** The browser's voice processing treats a steady tone as noise and fades it out. */
const UNPROCESSED = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };

async function startStream({ onSamples, onInterrupted }: MicrophoneListener) {
  const media = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED });
  const [track] = media.getAudioTracks();
  const context = createAudioContext();
  const workletUrl = URL.createObjectURL(new Blob([CAPTURE_WORKLET], { type: 'text/javascript' }));

  async function close() {
    track.stop();
    URL.revokeObjectURL(workletUrl);
    await context.close();
  }

  try {
    await context.audioWorklet.addModule(workletUrl);
    const capture = new AudioWorkletNode(context, 'capture', {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: 'explicit',
    });
    capture.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
      onSamples(data, context.sampleRate);
    context.createMediaStreamSource(media).connect(capture);
    track.onended = onInterrupted;
    return { close };
  } catch (error) {
    await close();
    throw error;
  }
}

export function createMicrophone(): Microphone {
  return shareMicrophone({
    // A browser remembers a refusal by itself, so there is no need for `mayAsk`.
    async open(listener) {
      try {
        return await startStream(listener);
      } catch (error) {
        const refused = error instanceof DOMException && error.name === 'NotAllowedError';
        throw new MicrophoneError(refused ? 'denied' : 'unavailable', error);
      }
    },
  });
}
