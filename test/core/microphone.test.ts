import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { keepListening, type StreamStatus } from '@/lib/microphone/keep-listening';
import {
  MicrophoneError,
  type MicrophoneFailure,
  type MicrophoneListener,
} from '@/lib/microphone/microphone';
import { shareMicrophone } from '@/lib/microphone/share-microphone';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

function setUp(...failures: MicrophoneFailure[]) {
  const streams = new Set<MicrophoneListener>();
  const asked: boolean[] = [];
  const microphone = shareMicrophone({
    async open(listener, { mayAsk }) {
      asked.push(mayAsk);
      const failure = failures.shift();
      if (failure) throw new MicrophoneError(failure);
      streams.add(listener);
      return { close: async () => void streams.delete(listener) };
    },
  });
  return {
    streams,
    asked,
    deliver: (sampleRate = 48000) =>
      streams.forEach((stream) => stream.onSamples(new Float32Array(8), sampleRate)),
    listen() {
      const statuses: StreamStatus[] = [];
      const rates: number[] = [];
      const stop = keepListening(microphone, {
        mayAsk: true,
        createProcessor: (sampleRate) => ({ push: () => rates.push(sampleRate) }),
        onStatus: (status) => statuses.push(status),
      });
      return { statuses, rates, stop };
    },
  };
}

test('two listeners share one stream, which closes after the last', async () => {
  const device = setUp();
  const [first, second] = [device.listen(), device.listen()];
  await pass();
  device.deliver();
  first.stop();
  await pass();
  device.deliver();
  expect([device.asked.length, first.rates.length, second.rates.length]).toEqual([1, 1, 2]);
  second.stop();
  await pass();
  expect(device.streams.size).toBe(0);
});

test('leaving while the microphone is still opening closes it', async () => {
  const device = setUp();
  device.listen().stop();
  await pass(60_000);
  expect([device.asked.length, device.streams.size]).toEqual([1, 0]);
});

test.each(['with', 'without'])(
  'an interruption %s an event reopens it, at its new rate',
  async (how) => {
    const device = setUp();
    const { statuses, rates } = device.listen();
    await pass();
    device.deliver(48000);
    if (how === 'with') device.streams.forEach((stream) => stream.onInterrupted());
    await pass(how === 'with' ? 1000 : 5000);
    device.deliver(16000);
    expect(statuses).toEqual(['listening', 'interrupted', 'listening']);
    expect(rates).toEqual([48000, 16000]);
    expect(device.asked).toEqual([true, false]);
  },
);

test('a busy microphone is tried again, and a denied one is not', async () => {
  const device = setUp('unavailable', 'denied');
  const { statuses } = device.listen();
  await pass(60_000);
  expect(statuses).toEqual(['unavailable', 'denied']);
  expect(device.asked).toHaveLength(2);
});
