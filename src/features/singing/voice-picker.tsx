import { listenToVoice } from '@salterio/core/singing/take';
import {
  centreOfHeldNote,
  nearestVoiceType,
  VOICE_CENTRES,
  VOICE_TYPES,
} from '@salterio/core/singing/voice';
import { YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ListeningBadge } from '@/components/ui/listening-badge';
import { MicrophoneProblem } from '@/components/ui/microphone-problem';
import { Text } from '@/components/ui/text';
import { Grid, Tile } from '@/components/ui/tile';
import { useListening } from '@/hooks/use-listening';
import { haptics } from '@/lib/haptics';
import { toast } from '@/lib/toast';

import { setVoiceCentre } from './store';

const HUES = { bass: 'dusk', tenor: 'river', alto: 'violet', soprano: 'rose' } as const;

function VoiceFinder({ onFound }: { onFound: (centre: number) => void }) {
  const { t } = useTranslation();
  const { status, retry } = useListening({
    createProcessor(sampleRate) {
      const readings: (number | null)[] = [];
      return listenToVoice(sampleRate, ({ midi }) => {
        readings.push(midi);
        const centre = centreOfHeldNote(readings);
        if (centre === null) return;
        readings.length = 0;
        toast.show(
          t('singing.voice.found', { name: t(`singing.voice.names.${nearestVoiceType(centre)}`) }),
        );
        onFound(centre);
      });
    },
  });

  if (status === 'denied' || status === 'unavailable') {
    return (
      <MicrophoneProblem status={status} reason={t('singing.microphoneReason')} onRetry={retry} />
    );
  }
  return (
    <YStack alignItems="center" gap={22} paddingVertical={22}>
      <ListeningBadge size={136} active={status === 'listening'} />
      <Text aria-live="polite" variant="heading" textAlign="center">
        {t(status === 'listening' ? 'singing.voice.hold' : 'singing.opening')}
      </Text>
    </YStack>
  );
}

/** Sets the singer's range, by name or by a note that they hold. */
export function VoicePicker({ onChosen }: { onChosen?: () => void }) {
  const { t } = useTranslation();
  const [isFinding, setIsFinding] = useState(false);

  function choose(centre: number) {
    haptics.select();
    setIsFinding(false);
    setVoiceCentre(centre);
    onChosen?.();
  }

  return isFinding ? (
    <>
      <VoiceFinder onFound={choose} />
      <Button kind="plain" label={t('common.cancel')} onPress={() => setIsFinding(false)} />
    </>
  ) : (
    <>
      <Grid columns={2}>
        {VOICE_TYPES.map((type) => (
          <Tile
            key={type}
            icon="musical-note"
            hue={HUES[type]}
            title={t(`singing.voice.names.${type}`)}
            hint={t(`singing.voice.hints.${type}`)}
            onPress={() => choose(VOICE_CENTRES[type])}
          />
        ))}
      </Grid>
      <Button
        large
        kind="soft"
        icon="mic"
        label={t('singing.voice.find')}
        onPress={() => setIsFinding(true)}
      />
    </>
  );
}
