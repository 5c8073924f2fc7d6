import { XStack } from '@tamagui/stacks';
import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { ListeningStatus } from '@/hooks/use-listening';

import { Button } from './button';
import { Card } from './card';
import { EmptyState } from './states';
import { Tag } from './tag';
import { Text } from './text';

const BROWSER_STEPS = ['address', 'allow', 'retry'] as const;

type Props = {
  status: ListeningStatus;
  /** Why this screen listens, and what becomes of the audio. */
  reason: string;
  onRetry: () => void;
};

/** Explains a microphone that is denied or unavailable. Shows nothing for any other status. */
export function MicrophoneProblem({ status, reason, onRetry }: Props) {
  const { t } = useTranslation();
  const [showsSteps, setShowsSteps] = useState(false);
  const retry = { label: t('common.retry'), onPress: onRetry };

  if (status === 'unavailable') {
    return (
      <EmptyState
        icon="mic-off-outline"
        title={t('microphone.unavailable')}
        hint={t('microphone.unavailableHint')}
        action={retry}
      />
    );
  }
  if (status !== 'denied') return null;

  return (
    <EmptyState
      icon="mic-off-outline"
      title={t('microphone.denied')}
      hint={reason}
      action={{
        icon: 'settings-outline',
        // A page cannot open its browser's settings.
        ...(Platform.OS === 'web'
          ? { label: t('microphone.browserSettings'), onPress: () => setShowsSteps(!showsSteps) }
          : { label: t('microphone.openSettings'), onPress: () => void openSettings() }),
      }}>
      {showsSteps && (
        <Card role="list" width="100%" maxWidth={360}>
          {BROWSER_STEPS.map((step, index) => (
            <XStack key={step} role="listitem" alignItems="center" gap={10}>
              <Tag label={String(index + 1)} />
              <Text flex={1}>{t(`microphone.steps.${step}`)}</Text>
            </XStack>
          ))}
        </Card>
      )}
      <Button kind="plain" {...retry} />
    </EmptyState>
  );
}
