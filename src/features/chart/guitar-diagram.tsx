import { barresOf, type GuitarShape, MUTED } from '@salterio/core/music/fretboard';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import { useColors } from '@/hooks/use-colors';

const BOX = { width: 108, height: 100 };
const LEFT = 19;
const TOP = 17;
const STRING_GAP = 14;
const FRET_GAP = 20;
const FRETS = 4;
const DOT = 12;

const stringX = (string: number) => LEFT + string * STRING_GAP;

const GRID = [
  ...[0, 1, 2, 3, 4, 5].map((string) => `M${stringX(string)} ${TOP}v${FRETS * FRET_GAP}`),
  ...[0, 1, 2, 3, 4].map((fret) => `M${LEFT} ${TOP + fret * FRET_GAP}h${5 * STRING_GAP}`),
].join('');

const DIGITS = { fontFamily: 'sans-serif', fontWeight: '700', textAnchor: 'middle' } as const;

type Props = { shape: GuitarShape; width: number; showsFingers: boolean };

export function GuitarDiagram({ shape, width, showsFingers }: Props) {
  const colors = useColors();
  const { frets, fingers } = shape;
  const held = frets.flatMap((fret, string) => (fret > 0 ? { fret, string } : []));
  const firstFret = Math.max(...frets) <= FRETS ? 1 : Math.min(...held.map(({ fret }) => fret));
  const fretY = (fret: number) => TOP + (fret - firstFret + 0.5) * FRET_GAP;

  // A stroke with round ends draws a barre, and one of almost no length draws a dot.
  const presses = [
    ...held.map(({ fret, string }) => `M${stringX(string)} ${fretY(fret)}h0.01`),
    ...barresOf(shape).map(
      ({ fret, from, to }) => `M${stringX(from)} ${fretY(fret)}H${stringX(to)}`,
    ),
  ];
  const crosses = frets.map((fret, string) =>
    fret === MUTED ? `M${stringX(string) - 3} 5l6 6m0 -6l-6 6` : '',
  );

  return (
    <Svg
      width={width}
      height={(width * BOX.height) / BOX.width}
      viewBox={`0 0 ${BOX.width} ${BOX.height}`}>
      <Path d={GRID} stroke={colors.tertiary} strokeOpacity={0.55} strokeWidth={0.9} />
      {firstFret === 1 ? (
        <Path
          d={`M${LEFT} ${TOP}h${5 * STRING_GAP}`}
          stroke={colors.text}
          strokeWidth={3}
          strokeLinecap="round"
        />
      ) : (
        <SvgText
          {...DIGITS}
          x={6}
          y={fretY(firstFret) + 4}
          fontSize={showsFingers || firstFret > 9 ? 10 : 15}
          fill={colors.text}>
          {firstFret}
        </SvgText>
      )}
      <Path d={crosses.join('')} stroke={colors.tertiary} strokeWidth={1.2} strokeLinecap="round" />
      {frets.map(
        (fret, string) =>
          fret === 0 && (
            <Circle
              key={string}
              cx={stringX(string)}
              cy={8}
              r={3.2}
              fill="none"
              stroke={colors.tertiary}
              strokeWidth={1.2}
            />
          ),
      )}
      <Path d={presses.join('')} stroke={colors.accent} strokeWidth={DOT} strokeLinecap="round" />
      {showsFingers &&
        held.map(({ fret, string }) => (
          <SvgText
            {...DIGITS}
            key={string}
            x={stringX(string)}
            y={fretY(fret) + 2.8}
            fontSize={8}
            fill={colors.onAccent}>
            {fingers[string]}
          </SvgText>
        ))}
    </Svg>
  );
}
