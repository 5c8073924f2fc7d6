import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/metrics';
import { MONOSPACE } from '@/constants/type';
import { useColors } from '@/hooks/use-colors';

const CHORD_PADDING = 3;
const LINE_PADDING = 8;
const HYPHEN = 1.5;

/** A chart has hundreds of texts, so they are React Native's own and share these styles. */
export function useChartLook(fontSize: number) {
  const colors = useColors();
  const lyric = { fontSize, lineHeight: Math.round(fontSize * 1.35) };
  const above = { fontSize: Math.round(fontSize * 0.88), lineHeight: Math.round(fontSize * 1.15) };
  const name = {
    ...above,
    alignSelf: 'flex-start',
    paddingHorizontal: CHORD_PADDING,
    marginLeft: -CHORD_PADDING,
    marginRight: Math.round(fontSize / 6),
  } as const;

  return StyleSheet.create({
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-end',
      rowGap: 2,
      marginHorizontal: -LINE_PADDING,
      paddingHorizontal: LINE_PADDING,
      paddingVertical: Math.round(fontSize / 6),
      borderRadius: RADIUS.small,
    },
    currentLine: { backgroundColor: colors.accentSoft },
    run: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', maxWidth: '100%' },
    cell: { maxWidth: '100%' },
    pressedCell: { maxWidth: '100%', opacity: 0.55 },
    chord: { ...name, fontWeight: '800', color: colors.accent },
    currentChord: {
      ...name,
      fontWeight: '800',
      color: colors.onAccent,
      backgroundColor: colors.accent,
      borderRadius: 6,
      overflow: 'hidden',
    },
    mark: { ...name, fontWeight: '500', color: colors.tertiary },
    played: { marginRight: Math.round(fontSize / 3), paddingVertical: 3, maxWidth: '100%' },
    lyric: { ...lyric, flexShrink: 1, color: colors.text },
    syllable: { flexDirection: 'row', alignItems: 'center' },
    joinRoom: {
      flexGrow: 1,
      width: 0,
      height: HYPHEN,
      marginTop: 3,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      overflow: 'hidden',
    },
    beforeJoin: { width: 1, height: HYPHEN },
    join: {
      width: Math.floor(fontSize / 4),
      height: HYPHEN,
      backgroundColor: colors.tertiary,
    },
    comment: { ...above, paddingVertical: 4, fontStyle: 'italic', color: colors.secondary },
    tab: {
      fontFamily: MONOSPACE,
      fontSize: Math.round(fontSize * 0.72),
      color: colors.secondary,
    },
    gap: { height: Math.round(fontSize * 0.7) },
  });
}

export type ChartLook = ReturnType<typeof useChartLook>;
