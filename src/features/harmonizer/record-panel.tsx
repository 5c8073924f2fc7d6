import { MAX_CLIP_SECONDS } from '@salterio/core/rules/harmonizer';
import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { MicrophoneProblem } from '@/components/ui/microphone-problem';
import { Text } from '@/components/ui/text';
import { toast } from '@/lib/toast';

import { clockText } from './clock-text';
import { LEVEL_BARS, LevelBars } from './level-bars';
import { pickTake } from './pick-take';
import { RecordButton } from './record-button';
import { useRecording } from './use-recording';

const NO_SOUND = Array<number>(LEVEL_BARS).fill(0);

export function RecordPanel() {
  const { t } = useTranslation();
  const { status, retry, levels, seconds, start, stop } = useRecording();
  const recording = status !== 'off';
  const level = levels.at(-1) ?? 0;

  const picker = (
    <Button
      kind="soft"
      icon="folder-open-outline"
      label={t('harmonizer.pick')}
      onPress={() => pickTake().catch(toast.error)}
    />
  );
  if (status === 'denied' || status === 'unavailable') {
    return (
      <YStack alignItems="center">
        <MicrophoneProblem status={status} reason={t('harmonizer.microphone')} onRetry={retry} />
        {picker}
      </YStack>
    );
  }

  const singingHint = level === 1 ? 'harmonizer.tooLoud' : 'harmonizer.singing';
  return (
    <YStack alignItems="center" gap={8}>
      <RecordButton recording={recording} level={level} onPress={recording ? stop : start} />
      <Text variant="section" textAlign="center" tabular={recording}>
        {recording
          ? `${clockText(seconds)} / ${clockText(MAX_CLIP_SECONDS)}`
          : t('harmonizer.invite')}
      </Text>
      <Text tone="secondary" textAlign="center" maxWidth={320} minHeight={40}>
        {recording ? t(singingHint) : t('harmonizer.inviteHint')}
      </Text>
      {recording ? (
        <View
          accessible
          role="meter"
          aria-label={t('harmonizer.level')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(level * 100)}
          width={280}>
          <LevelBars levels={[...NO_SOUND, ...levels].slice(-LEVEL_BARS)} />
        </View>
      ) : (
        <View paddingTop={4}>{picker}</View>
      )}
    </YStack>
  );
}
