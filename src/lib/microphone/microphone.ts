export type MicrophoneListener = {
  /** Mono samples from -1 to 1, in order and in pieces of any size. */
  onSamples: (samples: Float32Array, sampleRate: number) => void;
  /** A call, another app or an unplugged device ended the stream. Open it again to go on. */
  onInterrupted: () => void;
};

export type MicrophoneStream = { close: () => Promise<void> };

export type MicrophoneOptions = {
  /** False fails with `denied` rather than show the system's permission question again. */
  mayAsk: boolean;
};

/** Live audio, kept in memory: nothing behind this type writes or sends a sample. */
export type Microphone = {
  /** Rejects with a `MicrophoneError`. */
  open: (listener: MicrophoneListener, options: MicrophoneOptions) => Promise<MicrophoneStream>;
};

export type MicrophoneFailure = 'denied' | 'unavailable';

export class MicrophoneError extends Error {
  readonly failure: MicrophoneFailure;

  constructor(failure: MicrophoneFailure, cause?: unknown) {
    super(`The microphone is ${failure}`, { cause });
    this.failure = failure;
  }
}
