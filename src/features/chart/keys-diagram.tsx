import type { KeyVoicing } from '@salterio/core/music/voicing';
import Svg, { Path, Rect } from 'react-native-svg';

import { GRADIENTS } from '@/constants/colors';

/** A piano looks the same in the dark, and these show on both its white and its black keys. */
export const HAND_COLORS = { left: GRADIENTS.clay[0], right: GRADIENTS.sky[0] };
const IVORY = '#FAFAFA';
const EBONY = '#26262B';

const WHITE = { width: 10, height: 62 };
const BLACK = { width: 7, height: 38 };
/** For each pitch class, its left edge in white keys; a half marks a black key. */
const PLACES = [0, 0.5, 1, 1.5, 2, 3, 3.5, 4, 4.5, 5, 5.5, 6];

const isBlack = (note: number) => PLACES[note % 12] % 1 !== 0;

type Props = { voicing: KeyVoicing; lowestNote: number; octaves: number; width: number };

export function KeysDiagram({ voicing, lowestNote, octaves, width }: Props) {
  const length = octaves * 7 * WHITE.width;
  const notes = Array.from({ length: octaves * 12 }, (_, step) => lowestNote + step);

  function outline(note: number) {
    const key = isBlack(note) ? BLACK : WHITE;
    const place = Math.floor((note - lowestNote) / 12) * 7 + PLACES[note % 12];
    return `M${(place + 0.5) * WHITE.width - key.width / 2} 0h${key.width}v${key.height}h${-key.width}z`;
  }

  const layer = (keys: number[], black: boolean, fill: string) => (
    <Path
      d={keys
        .filter((note) => isBlack(note) === black)
        .map(outline)
        .join('')}
      fill={fill}
      stroke={EBONY}
      strokeWidth={black ? 0.9 : 0.4}
    />
  );

  return (
    <Svg
      width={width}
      height={(width * WHITE.height) / length}
      viewBox={`0 0 ${length} ${WHITE.height}`}>
      {layer(notes, false, IVORY)}
      {layer(voicing.left, false, HAND_COLORS.left)}
      {layer(voicing.right, false, HAND_COLORS.right)}
      {layer(notes, true, EBONY)}
      {layer(voicing.left, true, HAND_COLORS.left)}
      {layer(voicing.right, true, HAND_COLORS.right)}
      <Rect width={length} height={2} fill={EBONY} />
    </Svg>
  );
}
