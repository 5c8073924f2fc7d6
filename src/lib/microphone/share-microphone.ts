import type { Microphone, MicrophoneListener, MicrophoneStream } from './microphone';

/**
 * Lets any number of listeners use a device that records one stream at a time. Opening and
 * closing take turns, since a screen asks for the microphone while the last one still holds it.
 */
export function shareMicrophone(device: Microphone): Microphone {
  const listeners = new Set<MicrophoneListener>();
  let stream: MicrophoneStream | null = null;
  let lastTurn: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(step: () => Promise<Result>): Promise<Result> {
    const turn = lastTurn.then(step, step);
    lastTurn = turn;
    return turn;
  }

  async function closeIfUnused() {
    if (listeners.size > 0) return;
    const unused = stream;
    stream = null;
    await unused?.close();
  }

  const everyone: MicrophoneListener = {
    onSamples(samples, sampleRate) {
      listeners.forEach((listener) => listener.onSamples(samples, sampleRate));
    },
    onInterrupted() {
      const interrupted = [...listeners];
      listeners.clear();
      void inTurn(closeIfUnused);
      interrupted.forEach((listener) => listener.onInterrupted());
    },
  };

  return {
    open: (listener, options) =>
      inTurn(async () => {
        stream ??= await device.open(everyone, options);
        listeners.add(listener);
        return {
          close() {
            listeners.delete(listener);
            return inTurn(closeIfUnused);
          },
        };
      }),
  };
}
