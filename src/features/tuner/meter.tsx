import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RADIUS } from '@/constants/metrics';
import type { ListeningStatus } from '@/hooks/use-listening';
import { haptics } from '@/lib/haptics';

import { DetailReadout } from './readouts';
import { tunerActions, useVisualName, VISUAL_NAMES } from './store';
import { VerdictPill } from './verdict-pill';
import { Bar } from './visuals/bar';
import { NoteCircle } from './visuals/circle';
import { Graph } from './visuals/graph';
import { LargeText } from './visuals/large-text';
import { Needle } from './visuals/needle';
import { Strobe } from './visuals/strobe';

const VISUALS = {
  needle: { Visual: Needle, icon: 'speedometer-outline' },
  strobe: { Visual: Strobe, icon: 'barcode-outline' },
  bar: { Visual: Bar, icon: 'git-commit-outline' },
  circle: { Visual: NoteCircle, icon: 'disc-outline' },
  graph: { Visual: Graph, icon: 'pulse' },
  text: { Visual: LargeText, icon: 'text' },
} as const;

type Props = { cents: SharedValue<number>; status: ListeningStatus };

export function Meter({ cents, status }: Props) {
  const visual = useVisualName();
  const { Visual } = VISUALS[visual];
  const [room, setRoom] = useState<LayoutRectangle | null>(null);
  return (
    <Card flexGrow={1} gap={8} borderRadius={RADIUS.dock}>
      <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
        <View testID={`visual-${visual}`} style={styles.visual}>
          {room && room.width > 0 && (
            <Visual cents={cents} width={room.width} height={room.height} />
          )}
        </View>
      </View>
      <VerdictPill status={status} />
      <DetailReadout />
    </Card>
  );
}

export function VisualPicker() {
  const { t } = useTranslation();
  const chosen = useVisualName();
  return (
    <View role="radiogroup" aria-label={t('tuner.visual')} style={styles.picker}>
      {VISUAL_NAMES.map((visual) => (
        <IconButton
          key={visual}
          role="radio"
          aria-checked={visual === chosen}
          kind={visual === chosen ? 'primary' : 'plain'}
          tone={visual === chosen ? undefined : 'secondary'}
          size={42}
          icon={VISUALS[visual].icon}
          label={t(`tuner.visuals.${visual}`)}
          onPress={() => {
            haptics.select();
            tunerActions.choose({ visual });
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 190 },
  visual: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'space-evenly' },
  picker: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
