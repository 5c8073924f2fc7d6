import { YStack } from '@tamagui/stacks';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { Awaited, stillThere } from '@/features/people/awaited';
import { membersOnly } from '@/features/people/members-only';
import { goBack } from '@/lib/navigation';

import { CommentComposer } from './comment-composer';
import { CommentList } from './comment-list';
import { PostCard } from './post-card';
import { WALL_WIDTH } from './post-list';
import { PostMenu } from './post-menu';
import { usePost } from './wall-api';

function WholePost() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePost(id);
  const post = stillThere(query);
  const composer = useRef<TextInput>(null);
  const [menuOpen, setMenuOpen] = useState(false);

  return (
    <Screen
      title={t('wall.post')}
      scroll={false}
      maxWidth={WALL_WIDTH}
      footer={post?.status === 'visible' && <CommentComposer ref={composer} postId={id} />}>
      {post ? (
        <>
          <CommentList
            post={post}
            header={
              <YStack gap={16} paddingBottom={4}>
                <PostCard
                  whole
                  post={post}
                  onMenu={() => setMenuOpen(true)}
                  onComments={() => composer.current?.focus()}
                />
                <SectionTitle title={t('wall.comments.title')} />
              </YStack>
            }
          />
          <PostMenu
            post={post}
            open={menuOpen}
            onClose={() => setMenuOpen(false)}
            onDeleted={goBack}
          />
        </>
      ) : (
        <Awaited query={query} gone={t('wall.gone')} />
      )}
    </Screen>
  );
}

export const PostScreen = membersOnly(WholePost);
