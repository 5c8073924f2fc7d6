import type { LivePitch } from '@salterio/core/singing/take';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useWatched } from '@/features/games/use-watched';

import type { LaneScale } from './lane-scale';
import type { LiveTake } from './live-take';

const THICKNESS = 5;
const STROKE = { fill: 'none', strokeWidth: THICKNESS, strokeLinecap: 'round' } as const;
/** A wider jump between two readings is a new note, and no line joins them. */
const LEAP_SEMITONES = 3;

const TracePiece = memo(function TracePiece({
  piece,
  scale,
}: {
  piece: LivePitch[];
  scale: LaneScale;
}) {
  const left = scale.xOf(piece[0].seconds) - THICKNESS;
  const width = scale.xOf(piece[piece.length - 1].seconds) - left + THICKNESS;
  const point = (seconds: number, midi: number) =>
    `${scale.xOf(seconds) - left} ${scale.yOf(midi)}`;
  const pathOf = (inTune: boolean) =>
    piece
      .slice(1)
      .map(({ seconds, midi, verdict }, index) => {
        const from = piece[index];
        if (midi === null || from.midi === null || (verdict === 'inTune') !== inTune) return '';
        if (Math.abs(midi - from.midi) > LEAP_SEMITONES) return '';
        return `M${point(from.seconds, from.midi)}L${point(seconds, midi)}`;
      })
      .join('');
  return (
    <Svg width={width} height={scale.height} style={{ position: 'absolute', left }}>
      <Path {...STROKE} d={pathOf(false)} stroke="#FF8FB1" />
      <Path {...STROKE} d={pathOf(true)} stroke="#FFFFFF" />
    </Svg>
  );
});

export function VoiceTrace({ live, scale }: { live: LiveTake; scale: LaneScale }) {
  const pieces = useWatched(live.store, (state) => state.pieces);
  return pieces.map((piece) => <TracePiece key={piece[0].seconds} piece={piece} scale={scale} />);
}
