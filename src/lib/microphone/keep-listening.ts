import {
  type Microphone,
  MicrophoneError,
  type MicrophoneFailure,
  type MicrophoneOptions,
} from './microphone';

export type AudioProcessor = { push: (samples: Float32Array) => void };

export type StreamStatus = 'listening' | 'interrupted' | MicrophoneFailure;

type Options = MicrophoneOptions & {
  /** Called for each stream, since audio is missing between two and the rate may differ. */
  createProcessor: (sampleRate: number) => AudioProcessor;
  onStatus: (status: StreamStatus) => void;
};

const REOPEN_MS = 1000;
const RETRY_UNAVAILABLE_MS = 3000;
/** Some interruptions come with no event: the samples just stop, for this many checks. */
const STALLED_CHECKS = 3;
const CHECK_MS = 1000;

/** Listens, and opens the microphone again after each interruption. Returns a way to stop. */
export function keepListening(microphone: Microphone, options: Options): () => void {
  const { createProcessor, onStatus } = options;
  let cancel: () => void;

  function attempt(mayAsk: boolean) {
    let processor: AudioProcessor | null = null;
    let watchdog: ReturnType<typeof setInterval> | undefined;
    let silentChecks = 0;
    let over = false;

    const opening = microphone.open(
      {
        onSamples(samples, sampleRate) {
          if (over) return;
          silentChecks = 0;
          if (!processor) onStatus('listening');
          processor ??= createProcessor(sampleRate);
          processor.push(samples);
        },
        onInterrupted: () => fail('interrupted'),
      },
      { mayAsk },
    );
    const opened = opening.then(
      (stream) => {
        if (!over) watchdog = setInterval(checkForStall, CHECK_MS);
        return stream;
      },
      (error: unknown) => fail(error instanceof MicrophoneError ? error.failure : 'unavailable'),
    );

    function checkForStall() {
      if (++silentChecks > STALLED_CHECKS) fail('interrupted');
    }

    function fail(status: Exclude<StreamStatus, 'listening'>) {
      if (over) return;
      cancel();
      onStatus(status);
      if (status === 'denied') return;
      const delay = status === 'interrupted' ? REOPEN_MS : RETRY_UNAVAILABLE_MS;
      const timer = setTimeout(() => attempt(false), delay);
      cancel = () => clearTimeout(timer);
    }

    cancel = () => {
      over = true;
      clearInterval(watchdog);
      void opened.then((stream) => stream?.close());
    };
  }

  attempt(options.mayAsk);
  return () => cancel();
}
