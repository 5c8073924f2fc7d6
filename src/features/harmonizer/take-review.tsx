import { CLIP_GRACE_SECONDS, MAX_CLIP_SECONDS } from '@salterio/core/rules/harmonizer';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { WIDE_FROM } from '@/constants/metrics';
import { errorText } from '@/lib/i18n/error-text';
import { toast } from '@/lib/toast';

import { Allowance } from './allowance';
import { LevelBars } from './level-bars';
import { takeActions, useChosenVoices } from './store';
import type { Take } from './take';
import { Transport } from './transport';
import { useSending } from './use-sending';
import { useTracks } from './use-tracks';
import { VoiceOptions } from './voice-options';

/** Listening to a take and choosing its voices, before anything leaves the device. */
export function TakeReview({ take }: { take: Take }) {
  const { t } = useTranslation();
  const player = useTracks(take.files);
  const hasVoices = useChosenVoices().length > 0;
  const { send, sending, share, error } = useSending(take);
  const tooLong = player.seconds > MAX_CLIP_SECONDS + CLIP_GRACE_SECONDS;
  const problem = tooLong ? t('harmonizer.failures.tooLong.hint') : error && errorText(error);
  const action = hasVoices ? 'harmonizer.create' : 'harmonizer.chooseVoice';

  function discard() {
    takeActions.discard();
    toast.show(t('harmonizer.discarded'), {
      label: t('common.undo'),
      onPress: () => takeActions.hold(take),
    });
  }

  return (
    <Screen
      title={t('harmonizer.title')}
      maxWidth={WIDE_FROM}
      footer={
        <>
          {problem ? <Notice tone="danger" icon="alert-circle" text={problem} /> : null}
          {sending && <ProgressBar label={t('harmonizer.uploading')} share={share} />}
          <Button
            large
            icon="sparkles"
            label={t(sending ? 'harmonizer.uploading' : action)}
            busy={sending}
            disabled={tooLong || !hasVoices}
            onPress={send}
          />
        </>
      }>
      <Card paddingTop={6}>
        <XStack alignItems="center" gap={8}>
          <Text variant="heading" flex={1} numberOfLines={1}>
            {take.title || t('harmonizer.yourTake')}
          </Text>
          <Button
            kind="plain"
            icon="trash-outline"
            label={t('harmonizer.discard')}
            disabled={sending}
            style={{ paddingHorizontal: 4 }}
            onPress={discard}
          />
        </XStack>
        {take.levels.length > 0 && <LevelBars levels={take.levels} />}
        {player.unplayable ? (
          <Notice text={t('harmonizer.noPreview')} />
        ) : (
          <Transport player={player} />
        )}
      </Card>
      <SectionTitle title={t('harmonizer.voices')} />
      <VoiceOptions disabled={sending} />
      <Allowance />
    </Screen>
  );
}
