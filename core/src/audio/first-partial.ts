import type { Series } from './harmonic-series';
import type { Peaks } from './peaks';

const FITTED_PARTIALS = 12;
/** A peak's error in hertz is about this over the square root of its prominence. */
const PEAK_ERROR_HERTZ = 4;
/** How far a real partial strays from the stiff-string law, as a share, for each step up. */
const STRAY_PER_PARTIAL = 0.0004;
/** The inharmonicity that the fit expects before it has seen the partials. */
const USUAL_STIFFNESS = 0.001;

/**
 * The frequency of a note's first partial, from all its low partials. Those of a stiff string lie
 * at k·f·√(1 + B·k²), so a plain average reads sharp. A weighted straight line through (fₖ/k)²
 * against k² gives f and B, and holds even where the first partial itself cannot be heard.
 */
export function firstPartialHertz(peaks: Peaks, series: Series): number {
  let total = 0;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  for (let partial = 1; partial <= FITTED_PARTIALS; partial++) {
    const peak = series.peakOfPartial[partial];
    if (peak < 0) continue;
    const hertz = peaks.hertz[peak];
    const noiseVariance = (PEAK_ERROR_HERTZ / hertz) ** 2 / peaks.prominence[peak];
    // Squaring the frequency doubles its relative error.
    const weight = 1 / (4 * (noiseVariance + (STRAY_PER_PARTIAL * partial) ** 2));
    const x = partial * partial;
    const y = (hertz / partial / series.hertz) ** 2;
    total += weight;
    sumX += weight * x;
    sumY += weight * y;
    sumXX += weight * x * x;
    sumXY += weight * x * y;
  }
  if (total === 0) return series.hertz;

  const spread = sumXX - (sumX * sumX) / total + 1 / USUAL_STIFFNESS ** 2;
  const stiffness = Math.max(0, (sumXY - (sumX * sumY) / total) / spread);
  return series.hertz * Math.sqrt(sumY / total + stiffness * (1 - sumX / total));
}
