import { mod12 } from '@salterio/core/music/note';
import { DRONE_OCTAVES } from '@salterio/core/rules/tuner';
import { midiOf, octaveOf } from '@salterio/core/tuner/pitch';
import { YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Glass } from '@/components/ui/glass';
import { Group, GroupRow } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { DOCK_HEIGHT, RADIUS } from '@/constants/metrics';

import { NoteGrid } from './note-grid';
import { tunerActions } from './store';
import type { Drone } from './use-drone';
import { useHertzText } from './use-hertz-text';
import { useNoteNames } from './use-note-names';

const chooseNote = (pitchClass: number, octave: number) =>
  tunerActions.choose({ droneMidi: midiOf(pitchClass, octave) });

export function DroneBar({ drone }: { drone: Drone }) {
  const { t } = useTranslation();
  const { fullNameOf } = useNoteNames();
  const hertzText = useHertzText();
  const { playing, pitch, hertz, toggle } = drone;
  const [open, setOpen] = useState(false);
  const summary = `${fullNameOf(pitch)} · ${hertzText(hertz)}`;
  const play = {
    icon: playing ? 'stop' : 'play',
    label: t(playing ? 'tuner.drone.stop' : 'tuner.drone.play'),
    onPress: toggle,
  } as const;

  return (
    <Glass radius={RADIUS.dock} style={styles.bar}>
      <IconButton {...play} kind={playing ? 'primary' : 'soft'} size={44} />
      <Tap feel="row" style={styles.note} onPress={() => setOpen(true)}>
        <YStack flex={1}>
          <Text variant="row">{t('tuner.drone.title')}</Text>
          <Text variant="detail" tone="secondary" tabular>
            {summary}
          </Text>
        </YStack>
        <Icon name="chevron-up" size={18} tone="tertiary" />
      </Tap>
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('tuner.drone.title')}
        subtitle={summary}
        footer={<Button large {...play} />}>
        <NoteGrid
          label={t('tuner.drone.note')}
          chosen={mod12(pitch.midi)}
          onChoose={(note) => chooseNote(note, octaveOf(pitch.midi))}
        />
        <Group>
          <GroupRow
            label={t('tuner.drone.octave')}
            trailing={
              <Stepper
                {...DRONE_OCTAVES}
                label={t('tuner.drone.octave')}
                value={octaveOf(pitch.midi)}
                onChange={(octave) => chooseNote(mod12(pitch.midi), octave)}
              />
            }
          />
        </Group>
        <Text variant="detail" tone="secondary" paddingHorizontal={14}>
          {t('tuner.drone.hint')}
        </Text>
      </Sheet>
    </Glass>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: DOCK_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 7,
  },
  note: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingRight: 18 },
});
