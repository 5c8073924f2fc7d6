import type { Action, Case, ReportedContent } from '@salterio/core/contracts/moderation';
import { possibleActions } from '@salterio/core/rules/moderation';
import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { QueryView } from '@/components/ui/states';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/colors';
import { RADIUS } from '@/constants/metrics';
import { useMediaLink } from '@/features/media/use-media-link';
import { openProfile, PersonAvatar } from '@/features/people/person-avatar';
import { VideoPreview } from '@/features/stories/video-preview';
import { useColors } from '@/hooks/use-colors';
import { useTimeAgo } from '@/hooks/use-time-ago';
import { mediaSource } from '@/lib/media-source';

const BUTTON_KINDS = {
  dismiss: 'soft',
  hide: 'neutral',
  remove: 'danger',
  reset: 'neutral',
  suspend: 'danger',
  reinstate: 'soft',
} as const;

function StoredVideo({ id }: { id: string }) {
  return <QueryView query={useMediaLink(id)}>{(uri) => <VideoPreview uri={uri} />}</QueryView>;
}

function Evidence({ content: { text, verseRef, media } }: { content: ReportedContent }) {
  const { t } = useTranslation();
  const colors = useColors();
  if (!text && !verseRef && !media) return null;
  return (
    <YStack padding={12} gap={8} borderRadius={RADIUS.field} backgroundColor={colors.page}>
      {text ? <Text variant="reading">{text}</Text> : null}
      {verseRef ? <Text variant="link">{verseRef}</Text> : null}
      {media && (
        <View position="relative" height={280} overflow="hidden">
          {media.kind === 'video' ? (
            <StoredVideo id={media.id} />
          ) : (
            <Image
              recyclingKey={media.id}
              source={mediaSource(media.url)}
              accessibilityLabel={t('moderation.queue.photo')}
              contentFit="contain"
              cachePolicy="memory"
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      )}
    </YStack>
  );
}

type EntryProps = { icon: IconName; tone: Tone; what: string; who?: string; when: string };

function Entry({ icon, tone, what, who, when }: EntryProps) {
  const { t } = useTranslation();
  const ago = useTimeAgo(when);
  return (
    <XStack gap={10} alignItems="center">
      <Icon name={icon} size={17} tone={tone} />
      <YStack flex={1}>
        <Text variant="link">{what}</Text>
        <Text variant="detail" tone="secondary">
          {who ?? t('people.unavailable')} · {ago}
        </Text>
      </YStack>
    </XStack>
  );
}

type Props = { item: Case; busy: boolean; onAct: (item: Case, action: Action) => void };

export function CaseCard({ item, busy, onAct }: Props) {
  const { t } = useTranslation();
  const { targetType, subject, content, reports, decisions } = item;
  const open = reports.some(({ status }) => status === 'open');
  const actions = possibleActions({
    targetType,
    open,
    status: content?.status,
    suspended: subject.suspended,
  });

  return (
    <Card role="article" marginBottom={12} paddingTop={6}>
      <Row
        title={subject.displayName}
        subtitle={t(`moderation.targets.${targetType}`)}
        leading={<PersonAvatar person={subject} size={42} />}
        onPress={() => openProfile(subject.id)}
      />
      <XStack flexWrap="wrap" gap={6} marginTop={-8}>
        <Tag icon="flag" label={t('moderation.queue.reports', { count: reports.length })} />
        {content && content.status !== 'visible' && (
          <Tag tone="paid" icon="eye-off" label={t(`moderation.queue.${content.status}`)} />
        )}
        {subject.suspended && (
          <Tag tone="danger" icon="ban" label={t('moderation.queue.suspended')} />
        )}
      </XStack>
      {content && <Evidence content={content} />}
      {!content && targetType !== 'user' && (
        <Text tone="secondary">{t('moderation.queue.gone')}</Text>
      )}
      {decisions.map(({ id, action, decidedBy, createdAt }) => (
        <Entry
          key={id}
          icon="shield-checkmark"
          tone="success"
          what={t(`moderation.done.${action}`)}
          who={decidedBy?.displayName}
          when={createdAt}
        />
      ))}
      {reports.map(({ id, reason, status, reporter, createdAt }) => (
        <Entry
          key={id}
          icon={status === 'open' ? 'flag' : 'flag-outline'}
          tone={status === 'open' ? 'danger' : 'tertiary'}
          what={t(`moderation.reasons.${reason}`)}
          who={reporter?.displayName}
          when={createdAt}
        />
      ))}
      <XStack flexWrap="wrap" gap={8} paddingTop={4}>
        {actions.map((action) => (
          <Button
            key={action}
            kind={BUTTON_KINDS[action]}
            label={t(`moderation.actions.${action === 'dismiss' && !open ? 'restore' : action}`)}
            disabled={busy}
            style={styles.action}
            onPress={() => onAct(item, action)}
          />
        ))}
      </XStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexBasis: 120, paddingHorizontal: 10 },
});
