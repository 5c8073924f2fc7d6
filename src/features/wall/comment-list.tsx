import type { Comment, Post } from '@salterio/core/contracts/wall';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { PagedList } from '@/components/ui/list';
import { EmptyState } from '@/components/ui/states';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { openProfile, PersonAvatar } from '@/features/people/person-avatar';
import { SafetyMenu } from '@/features/people/safety-menu';
import { useSheetAbout } from '@/hooks/use-sheet-about';
import { useTimeAgo } from '@/hooks/use-time-ago';
import { useAccount } from '@/lib/session';

import { commentActions } from './comment-store';
import { useComments } from './wall-api';

function CommentRow({ comment, onMenu }: { comment: Comment; onMenu: (comment: Comment) => void }) {
  const { t } = useTranslation();
  const { author, text, createdAt } = comment;
  const ago = useTimeAgo(createdAt);
  return (
    <XStack alignItems="flex-start" gap={4} paddingVertical={8}>
      <Tap aria-label={author.displayName} onPress={() => openProfile(author.id)}>
        <PersonAvatar person={author} size={38} />
      </Tap>
      <YStack flex={1} minWidth={0} gap={2}>
        <XStack alignItems="baseline" gap={6}>
          <Text variant="link" flexShrink={1} numberOfLines={1}>
            {author.displayName}
          </Text>
          <Text variant="detail" tone="tertiary" flexShrink={0}>
            {ago}
          </Text>
        </XStack>
        <Text fontSize={15} lineHeight={21}>
          {text}
        </Text>
      </YStack>
      <IconButton
        kind="plain"
        tone="tertiary"
        size={32}
        icon="ellipsis-horizontal"
        label={t('wall.comments.options')}
        onPress={() => onMenu(comment)}
      />
    </XStack>
  );
}

export function CommentList({ post, header }: { post: Post; header?: ReactNode }) {
  const { t } = useTranslation();
  const pages = useComments(post.id);
  const { subject, control, show } = useSheetAbout<Comment>();
  const ownPost = useAccount()?.id === post.authorId;
  const hint = post.status === 'visible' ? t('wall.comments.noneHint') : undefined;
  return (
    <>
      <PagedList
        pages={pages}
        header={header}
        empty={
          <EmptyState icon="chatbubbles-outline" title={t('wall.comments.none')} hint={hint} />
        }
        renderItem={(comment) => <CommentRow comment={comment} onMenu={show} />}
      />
      {subject && (
        <SafetyMenu
          {...control}
          person={subject.author}
          excerpt={subject.text}
          target={{ targetType: 'comment', targetId: subject.id }}
          removal={{
            label: t('wall.comments.delete'),
            ofOthers: ownPost,
            run: () => commentActions.remove(subject),
          }}
        />
      )}
    </>
  );
}
