import type { Post } from '@salterio/core/contracts/wall';
import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { FloatingBarsContext } from '@/hooks/use-bottom-space';
import type { Pages } from '@/hooks/use-pages';
import { useSheetAbout } from '@/hooks/use-sheet-about';
import { useIsOffline } from '@/lib/connection';

import { CommentComposer } from './comment-composer';
import { CommentList } from './comment-list';
import { PostCard } from './post-card';
import { PostMenu } from './post-menu';

/** Wider than this, a photo fills a tablet's screen and lines are hard to follow. */
export const WALL_WIDTH = 640;

type Props = { pages: Pages<Post>; header: ReactNode; empty: ReactElement };

export function PostList({ pages, header, empty }: Props) {
  const { t } = useTranslation();
  const offline = useIsOffline();
  const menu = useSheetAbout<Post>();
  const comments = useSheetAbout<Post>();
  return (
    <>
      <PagedList
        pages={pages}
        header={
          <YStack gap={12} paddingBottom={12}>
            {offline && !pages.error && (
              <Notice tone="paid" icon="cloud-offline" text={t('common.offline')} />
            )}
            {header}
          </YStack>
        }
        empty={empty}
        getItemType={(post) => (post.imageUrl ? 'photo' : 'words')}
        renderItem={(post) => (
          <View paddingBottom={12}>
            <PostCard post={post} onMenu={menu.show} onComments={comments.show} />
          </View>
        )}
      />
      {menu.subject && <PostMenu {...menu.control} post={menu.subject} />}
      {comments.subject && (
        <Sheet
          {...comments.control}
          tall
          scroll={false}
          title={t('wall.comments.title')}
          footer={<CommentComposer postId={comments.subject.id} />}>
          <FloatingBarsContext value={0}>
            <CommentList post={comments.subject} />
          </FloatingBarsContext>
        </Sheet>
      )}
    </>
  );
}
