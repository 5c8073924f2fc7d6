import { noteParts } from '@salterio/core/setlists/note-links';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import { Linking, ScrollView } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { atOpacity } from '@/constants/colors';
import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import { toast } from '@/lib/toast';

import { stageActions, useIsApart, useLeaderStatus, useStageLink } from './store';

/** A long note scrolls, so that it never crowds out the chord. */
export function TeamNote({ note, lines }: { note: string; lines: number }) {
  const colors = useColors();
  return (
    <XStack
      gap={10}
      paddingHorizontal={12}
      paddingVertical={8}
      borderRadius={RADIUS.field}
      backgroundColor={atOpacity(colors.paid, 0.1)}>
      <Icon name="chatbox-ellipses" size={18} tone="paid" />
      <ScrollView tabIndex={0} style={{ flex: 1, maxHeight: 20 * (lines + 0.5) }}>
        <Text>
          {noteParts(note).map(({ text, isLink }, index) =>
            isLink ? (
              <Text
                key={index}
                role="link"
                tone="accent"
                textDecorationLine="underline"
                onPress={() => Linking.openURL(text).catch(toast.error)}>
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      </ScrollView>
    </XStack>
  );
}

/** Tells a connected member why the screen is not following the leader. */
export function FollowerNotice() {
  const { t } = useTranslation();
  const leader = useLeaderStatus();
  const apart = useIsApart();
  const link = useStageLink();
  if (leader === 'offline') {
    return <Notice tone="danger" icon="person-remove" text={t('stage.leaderOffline')} />;
  }
  if (leader === 'awaited') return <Notice icon="hourglass" text={t('stage.leaderAwaited')} />;
  if (!apart || link !== 'live') return null;
  return (
    <Notice
      icon="eye"
      text={t('stage.apart')}
      action={{ label: t('stage.rejoin'), onPress: stageActions.rejoinBand }}
    />
  );
}
