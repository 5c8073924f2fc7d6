import { bestTriadFit, chordFit } from './chord-fit';
import { type Chroma, createChromaStream, FRAME_SECONDS } from './chroma';
import { routeOf, stepAt } from './route';
import { createStepChooser } from './step-chooser';
import { firstRhythm } from './timing';
import { createTracker } from './tracker';
import type { Chart } from '../chart/model';
import type { ChartPosition } from '../chart/positions';
import { pulseOf } from '../melody/pulse';
import { NO_MATCH_SECONDS } from '../rules/follow';

/** `waiting` holds the position, and `timed` moves it a chord each bar. */
export type FollowMode = 'waiting' | 'following' | 'timed';

export type FollowerOptions = {
  /** Never scroll by time, as on Stage, where a prayer between two verses must move nobody. */
  holdsInSilence?: boolean;
  onMove: (position: ChartPosition) => void;
  onMode?: (mode: FollowMode) => void;
};

export type Follower = {
  /** Starts a stream of audio, which may come in pieces of any size. */
  listen: (sampleRate: number) => { push: (samples: Float32Array) => void };
  /** Time has passed with no microphone to hear it. */
  passUnheard: (seconds: number) => void;
  /** The player says where the band is. Returns the nearest position that has a chord. */
  moveTo: (position: ChartPosition) => ChartPosition;
  /** The speed of timed scrolling, where 1 is the song's tempo. */
  setSpeed: (speed: number) => void;
};

const LEAST_FIT = 0.25;
const LEAST_STEADINESS = 0.15;
/** A shorter gap is a rest, through which the beat goes on. */
const PAUSE_SECONDS = 1.2;
/** A match takes a few frames in a row, which a cough or a dropped pick does not fill. */
const CONFIDENCE_RATE = 0.3;
const CONFIDENT = 0.5;
/** Other music shares a chord now and then, but over seconds the chart explains it poorly. */
const MISFIT_RATE = 0.04;
const WORST_FRAME_MISFIT = 0.4;
const MOST_MISFIT = 0.26;
const STILL_FOLLOWING_SECONDS = 2.5;
/** A leader taps ahead of the band, so a tap stands until its chord is heard, or for this long. */
const TAP_HOLD_SECONDS = 5;
const TAPPED_FIT_SLACK = 0.1;
const TAPPED_FRAMES = 2;

/** Follows a performance of the chart's chords as written. Null when it has none. */
export function createFollower(chart: Chart, options: FollowerOptions): Follower | null {
  const route = routeOf(chart);
  const { steps, templates } = route;
  if (steps.length === 0) return null;

  const { beatsPerBar, secondsPerBeat } = pulseOf(chart);
  const tracker = createTracker(route, firstRhythm(beatsPerBar, secondsPerBeat));
  const chooseStep = createStepChooser(steps);
  const fits = new Float64Array(templates.length);
  let mode: FollowMode = 'waiting';
  let shown = 0;
  /** Where the band was last heard. Timed scrolling leaves it behind. */
  let heard: number | null = null;
  let confidence = 0;
  let misfit = 0;
  let quietSeconds = Infinity;
  let unmatchedSeconds = 0;
  const tap = { secondsLeft: 0, framesHeard: 0 };
  let timedBars = 0;
  let speed = 1;

  function show(step: number) {
    if (step === shown) return;
    shown = step;
    options.onMove(steps[step].position);
  }

  function enter(next: FollowMode) {
    if (next === mode) return;
    mode = next;
    timedBars = 0;
    options.onMode?.(mode);
  }

  function goWithoutMatch(seconds: number) {
    if (options.holdsInSilence) return enter('waiting');
    enter('timed');
    timedBars += (speed * seconds) / (beatsPerBar * secondsPerBeat);
    show(Math.min(steps.length - 1, shown + Math.floor(timedBars)));
    timedBars %= 1;
  }

  function track(isChord: boolean) {
    if (isChord && quietSeconds >= PAUSE_SECONDS) {
      if (heard === null) tracker.startAt(shown);
      else tracker.resumeNear(heard, shown);
    }
    quietSeconds = isChord ? 0 : quietSeconds + FRAME_SECONDS;
    if (quietSeconds < PAUSE_SECONDS) tracker.hear(isChord ? fits : fits.fill(0));
  }

  function holdTap(isTappedChord: boolean) {
    tap.framesHeard = isTappedChord ? tap.framesHeard + 1 : 0;
    tap.secondsLeft = tap.framesHeard < TAPPED_FRAMES ? tap.secondsLeft - FRAME_SECONDS : 0;
    if (!isTappedChord) tracker.startAt(shown);
  }

  function weighMisfit(chroma: Chroma) {
    let gap = bestTriadFit(chroma);
    for (let i = 0; i < steps.length; i++) gap -= tracker.belief[i] * fits[steps[i].template];
    misfit += MISFIT_RATE * (Math.min(gap, WORST_FRAME_MISFIT) - misfit);
  }

  function hear(chroma: Chroma) {
    let bestFit = 0;
    for (let i = 0; i < templates.length; i++) {
      fits[i] = chordFit(templates[i], chroma);
      bestFit = Math.max(bestFit, fits[i]);
    }
    const isChord = chroma.steadiness >= LEAST_STEADINESS && bestFit >= LEAST_FIT;
    if (chroma.steadiness >= LEAST_STEADINESS && tap.secondsLeft <= 0) weighMisfit(chroma);
    track(isChord);
    if (tap.secondsLeft > 0) {
      holdTap(isChord && fits[steps[shown].template] >= bestFit - TAPPED_FIT_SLACK);
    }
    confidence += CONFIDENCE_RATE * (Number(isChord) - confidence);
    unmatchedSeconds += FRAME_SECONDS;

    if (isChord && confidence >= CONFIDENT && misfit <= MOST_MISFIT) {
      unmatchedSeconds = 0;
      enter('following');
      heard = chooseStep(tracker.belief, heard ?? shown);
      show(heard);
    } else if (unmatchedSeconds > NO_MATCH_SECONDS - FRAME_SECONDS / 2) {
      heard ??= shown;
      goWithoutMatch(FRAME_SECONDS);
    } else if (unmatchedSeconds > STILL_FOLLOWING_SECONDS && mode === 'following') {
      enter('waiting');
    }
  }

  return {
    listen(sampleRate) {
      quietSeconds = Infinity;
      return createChromaStream(sampleRate, hear);
    },
    passUnheard(seconds) {
      unmatchedSeconds = NO_MATCH_SECONDS;
      goWithoutMatch(seconds);
    },
    moveTo(position) {
      shown = stepAt(route, position);
      heard = null;
      tap.secondsLeft = TAP_HOLD_SECONDS;
      tap.framesHeard = timedBars = 0;
      if (mode !== 'timed') unmatchedSeconds = 0;
      tracker.startAt(shown);
      return steps[shown].position;
    },
    setSpeed(next) {
      speed = next;
    },
  };
}
