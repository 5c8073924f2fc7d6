import { type ChordTemplate, chordTemplate } from './chord-fit';
import { lineLyrics } from '../chart/lyrics';
import type { Chart } from '../chart/model';
import { type ChartPosition, chordPositions } from '../chart/positions';

/** One chord of the chart, in playing order. */
export type Step = {
  position: ChartPosition;
  /** An index into the route's templates. */
  template: number;
  lineStart: number;
  endsLine: boolean;
  /** The first step at this place in a line of the same chords: itself in an earlier verse. */
  sameMusic: number;
  /** The first step at this place in a line of the same chords and words. */
  sameText: number;
  /** Where a band may go from here. The chances add up to 1. */
  exits: { step: number; chance: number }[];
};

export type Route = { steps: Step[]; templates: ChordTemplate[]; sectionStarts: number[] };

// Odds against going straight on, which has 1.
const SKIP_CHORD = 0.004;
const REPEAT_LINE = 0.004;
const REPEAT_MARKED = 0.7;
const REPEAT_CHORUS = 0.12;
const SKIP_SECTION = 0.08;
const BACK_TO_CHORUS = 0.04;
const ANY_SECTION = 0.01;

const REPEAT_MARK = /[x×] ?\d|\d ?[x×]|\bbis\b/i;

function firstSeen<Value>(seen: Map<string, Value>, key: string, value: () => Value): Value {
  const first = seen.get(key) ?? value();
  seen.set(key, first);
  return first;
}

/** The ways through a chart that a band might take. */
export function routeOf(chart: Chart): Route {
  const placed = chordPositions(chart);
  const sectionStarts = placed.flatMap(({ chordIndex }, step) => (chordIndex === 0 ? [step] : []));
  const isChorus = (step: number) => chart.sections[placed[step].sectionIndex].kind === 'chorus';
  const templates: ChordTemplate[] = [];
  const seen = new Map<string, number>();

  function sectionExits(last: number): [step: number, odds: number][] {
    const own = last - placed[last].chordIndex;
    const afterNext = sectionStarts[sectionStarts.indexOf(own) + 2];
    return sectionStarts.map((start) => {
      if (start === afterNext) return [start, SKIP_SECTION];
      if (!isChorus(start)) return [start, ANY_SECTION];
      return [start, start === own ? REPEAT_CHORUS : BACK_TO_CHORUS];
    });
  }

  const steps: Step[] = [];
  while (steps.length < placed.length) {
    const lineStart = steps.length;
    const { sectionIndex, lineIndex } = placed[lineStart];
    const line = chart.sections[sectionIndex].lines[lineIndex];
    const segments = line.kind === 'lyrics' ? line.segments : [];
    const chords = segments.flatMap(({ chord }) => chord ?? []);
    const music = chords.map(({ text }) => text).join(' ');
    const sameMusic = firstSeen(seen, `music ${music}`, () => lineStart);
    const sameText = firstSeen(seen, `text ${music}\n${lineLyrics(line)}`, () => lineStart);
    const isMarked = segments.some(({ mark = '', lyric }) => REPEAT_MARK.test(`${mark} ${lyric}`));

    chords.forEach((chord, offset) => {
      const step = lineStart + offset;
      const endsLine = offset === chords.length - 1;
      const ways: [step: number, odds: number][] = [
        [step + 1, 1],
        [step + 2, SKIP_CHORD],
      ];
      if (endsLine) ways.push([lineStart, isMarked ? REPEAT_MARKED : REPEAT_LINE]);
      if (placed[step + 1]?.sectionIndex !== sectionIndex) ways.push(...sectionExits(step));
      const total = ways.reduce((sum, [, odds]) => sum + odds, 0);
      const addTemplate = () => templates.push(chordTemplate(chord, chart.language)) - 1;

      steps.push({
        position: { sectionIndex, chordIndex: placed[step].chordIndex },
        template: firstSeen(seen, `chord ${chord.text}`, addTemplate),
        lineStart,
        endsLine,
        sameMusic: sameMusic + offset,
        sameText: sameText + offset,
        exits: ways
          .filter(([to]) => to < placed.length)
          .map(([to, odds]) => ({ step: to, chance: odds / total })),
      });
    });
  }
  return { steps, templates, sectionStarts };
}

/** The step at a position, or the nearest one after it when its section has no chords. */
export function stepAt({ steps }: Route, { sectionIndex, chordIndex }: ChartPosition): number {
  const step = steps.findIndex(
    ({ position }) =>
      (position.sectionIndex - sectionIndex || position.chordIndex - chordIndex) >= 0,
  );
  return step < 0 ? steps.length - 1 : step;
}
