import { SCROLL_SPEED } from '@salterio/core/rules/follow';
import { XStack, YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Glass } from '@/components/ui/glass';
import { ListeningBadge } from '@/components/ui/listening-badge';
import { MicrophoneProblem } from '@/components/ui/microphone-problem';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { DOCK_HEIGHT, RADIUS } from '@/constants/metrics';

import type { Follow } from './use-follow';

const ICONS = {
  noChords: 'document-text-outline',
  opening: 'mic',
  waiting: 'mic',
  following: 'musical-notes',
  timed: 'timer-outline',
  deaf: 'mic-off',
  timedDeaf: 'mic-off',
} as const;

function situationOf({ hasChords, isDeaf, mode, microphone }: Follow): keyof typeof ICONS {
  if (!hasChords) return 'noChords';
  if (isDeaf) return mode === 'timed' ? 'timedDeaf' : 'deaf';
  return microphone.status === 'listening' ? mode : 'opening';
}

/** Says what moves the chart just now. Shows nothing while follow mode is off. */
export function FollowStrip({ follow }: { follow: Follow }) {
  const { t } = useTranslation();
  const [helping, setHelping] = useState(false);
  if (!follow.on) return null;

  const { microphone, speed } = follow;
  const situation = situationOf(follow);
  const what = t('follow.speed');
  return (
    <Glass radius={RADIUS.dock} style={styles.strip}>
      <XStack alignItems="center" minHeight={DOCK_HEIGHT}>
        <ListeningBadge
          size={36}
          icon={ICONS[situation]}
          active={microphone.status === 'listening'}
        />
        <YStack role="status" aria-live="polite" flex={1} paddingLeft={10} paddingVertical={8}>
          <Text variant="link" fontWeight="700" maxFontSizeMultiplier={1.4}>
            {t(`follow.${situation}.title`, { bpm: follow.scrollBpm })}
          </Text>
          <Text variant="detail" tone="secondary" maxFontSizeMultiplier={1.4}>
            {t(`follow.${situation}.hint`)}
          </Text>
        </YStack>
        {follow.mode === 'timed' && (
          <>
            <IconButton
              kind="neutral"
              icon="remove"
              label={t('common.decrease', { what })}
              disabled={speed <= SCROLL_SPEED.min}
              onPress={() => follow.setSpeed(speed - SCROLL_SPEED.step)}
            />
            <IconButton
              kind="neutral"
              icon="add"
              label={t('common.increase', { what })}
              disabled={speed >= SCROLL_SPEED.max}
              onPress={() => follow.setSpeed(speed + SCROLL_SPEED.step)}
            />
          </>
        )}
      </XStack>
      {follow.isDeaf && (
        <Button
          kind="plain"
          label={t('follow.useMicrophone')}
          style={styles.help}
          onPress={() => setHelping(true)}
        />
      )}
      <Sheet
        open={helping && follow.isDeaf}
        onClose={() => setHelping(false)}
        title={t('follow.name')}>
        <MicrophoneProblem
          status={microphone.status}
          reason={t('follow.reason')}
          onRetry={microphone.retry}
        />
      </Sheet>
    </Glass>
  );
}

const styles = StyleSheet.create({
  strip: { paddingLeft: 11, paddingRight: 7 },
  help: { marginTop: -8 },
});
