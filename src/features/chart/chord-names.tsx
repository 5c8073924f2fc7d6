import type { NameOf } from '@salterio/core/chart/view';
import { createContext, type ReactNode, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';

/** Only what prints a chord's name reads this, so a change of key renders nothing else. */
export const ChordNamesContext = createContext<NameOf>((chord) => chord.text);

/** The stretch of a chart that may be on screen, measured from the chart's top. */
export type VisibleRange = { top: number; bottom: number };

type Props = { latest: NameOf; deferred: NameOf; visible?: VisibleRange; children: ReactNode };

/**
 * Names one section's chords. Out of sight it takes a new key just after the screen has shown it,
 * so that a long song answers as quickly as a short one.
 */
export function ChordNames({ latest, deferred, visible, children }: Props) {
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  const isOutOfSight =
    visible && frame && (frame.y > visible.bottom || frame.y + frame.height < visible.top);
  return (
    <ChordNamesContext value={isOutOfSight ? deferred : latest}>
      <View onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>{children}</View>
    </ChordNamesContext>
  );
}
