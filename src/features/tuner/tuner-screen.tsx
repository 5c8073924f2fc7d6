import type { Pitch } from '@salterio/core/tuner/pitch';
import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { MicrophoneProblem } from '@/components/ui/microphone-problem';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/constants/metrics';
import { useStayAwake } from '@/hooks/use-stay-awake';

import { DroneBar } from './drone-bar';
import { Meter, VisualPicker } from './meter';
import { SettingsSheet } from './settings-sheet';
import { SetupChips } from './setup-chips';
import { tunerActions, useInstrument, useIntonation } from './store';
import { StringRow } from './string-row';
import { useDrone } from './use-drone';
import { useNoteNames } from './use-note-names';
import { useTuner } from './use-tuner';

const SIDE_PANEL_WIDTH = 304;

export function TunerScreen() {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { fullNameOf } = useNoteNames();
  const { instrument, tuning } = useInstrument();
  const intonation = useIntonation();
  const [tapped, setTapped] = useState<Pitch | null>(null);
  const [settingsOpen, setSettingsOpen] = useState(false);
  const locked = tuning.strings.find((string) => string === tapped) ?? null;
  const { cents, microphone } = useTuner(tuning, intonation, locked);
  const drone = useDrone();
  useStayAwake();

  const isDeaf = microphone.status === 'denied' || microphone.status === 'unavailable';
  const isLandscape = width > height;
  const chips = <SetupChips onOpenSettings={() => setSettingsOpen(true)} />;

  function lock(string: Pitch | null) {
    setTapped(string);
    if (string) tunerActions.choose({ droneMidi: string.midi });
  }

  function hint() {
    if (drone.playing && !isDeaf) return t('tuner.drone.hint');
    if (tuning.strings.length === 0) {
      return t('tuner.range', {
        lowest: fullNameOf(tuning.lowest),
        highest: fullNameOf(tuning.highest),
      });
    }
    if (isDeaf) return t('tuner.byEar');
    return locked ? t('tuner.unlockHint', { note: fullNameOf(locked) }) : t('tuner.lockHint');
  }

  return (
    <Screen
      title={t('tuner.title')}
      actions={
        <IconButton
          icon="options-outline"
          label={t('tuner.settings')}
          onPress={() => setSettingsOpen(true)}
        />
      }>
      <YStack flexGrow={1} gap={6} marginTop={isLandscape ? -6 : -10}>
        {!isLandscape && chips}
        <View
          flexGrow={1}
          flexDirection={isLandscape ? 'row' : 'column'}
          gap={isLandscape ? GUTTER : 12}>
          <YStack flexGrow={1} justifyContent="center" {...(isLandscape && { flexBasis: 0 })}>
            {isDeaf ? (
              <MicrophoneProblem
                status={microphone.status}
                reason={t('tuner.reason')}
                onRetry={microphone.retry}
              />
            ) : (
              <Meter cents={cents} status={microphone.status} />
            )}
          </YStack>
          <YStack gap={8} justifyContent="center" {...(isLandscape && { width: SIDE_PANEL_WIDTH })}>
            {isLandscape && chips}
            {/* What was in tune under one setting is not under the next. */}
            <StringRow
              key={JSON.stringify([instrument, intonation])}
              strings={tuning.strings}
              locked={locked}
              marksTuned={!drone.playing}
              onLock={lock}
            />
            <Text variant="detail" tone="secondary" textAlign="center">
              {hint()}
            </Text>
            {!isDeaf && <VisualPicker />}
            <DroneBar drone={drone} />
          </YStack>
        </View>
      </YStack>
      <SettingsSheet open={settingsOpen} onClose={() => setSettingsOpen(false)} />
    </Screen>
  );
}
