import FFT from 'fft.js';

/**
 * Returns a function from `length` samples to the power in `size / 2 + 1` bins, under a Hann
 * window and padded with zeros to `size`, a power of two. A sine of amplitude 1 at a bin's centre
 * reads 1. The next call overwrites the result.
 */
export function createPowerSpectrum(
  size: number,
  length = size,
): (frame: Float32Array) => Float64Array {
  const fft = new FFT(size);
  const window = Float64Array.from(
    { length },
    (_, i) => (2 - 2 * Math.cos((2 * Math.PI * i) / length)) / length,
  );
  const windowed = new Float64Array(size);
  const complex = new Float64Array(2 * size);
  const power = new Float64Array(size / 2 + 1);

  return (frame) => {
    for (let i = 0; i < length; i++) windowed[i] = frame[i] * window[i];
    fft.realTransform(complex, windowed);
    for (let bin = 0; bin < power.length; bin++) {
      const real = complex[2 * bin];
      const imaginary = complex[2 * bin + 1];
      power[bin] = real * real + imaginary * imaginary;
    }
    return power;
  };
}
