export type Decimator = {
  sampleRate: number;
  /** The result is a view that the next call overwrites. */
  push: (samples: Float32Array) => Float32Array;
};

/** Filter taps on each side of the centre, for each input sample that an output stands for. */
const REACH_PER_FACTOR = 5;

/** One half of a Hamming-windowed sinc, centre first, that cuts at half the new rate. */
function lowPassTaps(factor: number): Float64Array {
  const reach = REACH_PER_FACTOR * factor;
  const taps = Float64Array.from({ length: reach }, (_, i) => {
    const angle = (Math.PI * i) / factor;
    const sinc = i === 0 ? 1 : Math.sin(angle) / angle;
    return sinc * (0.54 + 0.46 * Math.cos((Math.PI * i) / reach));
  });
  const gain = 2 * taps.reduce((sum, tap) => sum + tap) - taps[0];
  return taps.map((tap) => tap / gain);
}

/** Lowers a stream's rate by the whole factor that brings it nearest to `aboutRate`. */
export function createDecimator(fromRate: number, aboutRate: number): Decimator {
  const factor = Math.round(fromRate / aboutRate);
  if (factor <= 1) return { sampleRate: fromRate, push: (samples) => samples };

  const taps = lowPassTaps(factor);
  const reach = taps.length - 1;
  let input = new Float32Array(reach);
  let output = new Float32Array(0);
  let kept = reach;

  return {
    sampleRate: fromRate / factor,
    push(samples) {
      const length = kept + samples.length;
      if (length > input.length) {
        const grown = new Float32Array(length + 2 * reach);
        grown.set(input);
        input = grown;
        output = new Float32Array(Math.ceil(grown.length / factor));
      }
      input.set(samples, kept);
      const count = Math.max(0, Math.ceil((length - 2 * reach) / factor));
      filter(input, taps, factor, output, count);
      input.copyWithin(0, count * factor, length);
      kept = length - count * factor;
      return output.subarray(0, count);
    },
  };
}

// Apart from the closure above, because an interpreter reads arguments faster than captured names.
function filter(
  input: Float32Array,
  taps: Float64Array,
  factor: number,
  output: Float32Array,
  count: number,
) {
  const reach = taps.length - 1;
  for (let n = 0; n < count; n++) {
    const centre = reach + n * factor;
    let sum = input[centre] * taps[0];
    for (let i = 1; i <= reach; i++) sum += (input[centre - i] + input[centre + i]) * taps[i];
    output[n] = sum;
  }
}
