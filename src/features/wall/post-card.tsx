import type { Post } from '@salterio/core/contracts/wall';
import { XStack, YStack } from '@tamagui/stacks';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { atOpacity } from '@/constants/colors';
import { RADIUS } from '@/constants/metrics';
import { openReader } from '@/features/bible/open-reader';
import { PassageQuote } from '@/features/bible/passage-quote';
import { passageIn, usePassage } from '@/features/bible/use-passage';
import { openProfile, PersonAvatar } from '@/features/people/person-avatar';
import { useColors } from '@/hooks/use-colors';
import { useTimeAgo } from '@/hooks/use-time-ago';
import { mediaSource } from '@/lib/media-source';

import { POST_LOOKS, usePostInk } from './post-looks';
import { ReactionBar } from './reaction-bar';
import { SongAttachment } from './song-attachment';

const FOLDED = { lines: 9, characters: 420, verses: 4, leastAspect: 0.8 };

export const openPost = (id: string) => router.push({ pathname: '/post/[id]', params: { id } });

const isLong = (text: string) =>
  text.length > FOLDED.characters || text.split('\n').length > FOLDED.lines;

function Byline({ post: { author, type, createdAt } }: { post: Post }) {
  const { t } = useTranslation();
  const ink = usePostInk(type);
  const ago = useTimeAgo(createdAt);
  return (
    <Tap feel="row" style={styles.byline} onPress={() => openProfile(author.id)}>
      <PersonAvatar person={author} size={42} />
      <YStack flex={1} gap={1}>
        <Text variant="row" numberOfLines={1}>
          {author.displayName}
        </Text>
        <XStack alignItems="center" flexWrap="wrap" columnGap={4}>
          <Icon name={POST_LOOKS[type].icon} size={14} color={ink} />
          <Text variant="link" fontWeight="700" color={ink}>
            {t(`wall.types.${type}`)}
          </Text>
          <Text variant="detail" tone="tertiary">
            · {ago}
          </Text>
        </XStack>
      </YStack>
    </Tap>
  );
}

function ReaderLink({ reference }: { reference: string }) {
  const { t } = useTranslation();
  const passage = passageIn(usePassage(reference).data);
  if (!passage) return null;
  return (
    <Button
      kind="plain"
      icon="book-outline"
      label={t('wall.openBible')}
      style={styles.reader}
      onPress={() => openReader(passage.verses[0])}
    />
  );
}

type Props = {
  post: Post;
  /** Shows all of a long post, where a list folds it. */
  whole?: boolean;
  onMenu: (post: Post) => void;
  onComments: (post: Post) => void;
};

export function PostCard({ post, whole, onMenu, onComments }: Props) {
  const { t } = useTranslation();
  const { id, author, text, verseRef, song, imageUrl } = post;
  const ink = usePostInk(post.type);
  const colors = useColors();
  const tint = colors.scheme === 'dark' ? atOpacity(colors.page, 0.45) : atOpacity(ink, 0.07);
  const folded = !whole && isLong(text);
  const aspectRatio = Math.max(post.imageAspect ?? 1, whole ? 0.4 : FOLDED.leastAspect);
  const photo = imageUrl && (
    <Image
      recyclingKey={id}
      source={mediaSource(imageUrl)}
      accessibilityLabel={t('wall.photoBy', { name: author.displayName })}
      style={[styles.photo, { aspectRatio, backgroundColor: tint }]}
    />
  );

  return (
    <Card role="article" position="relative" zIndex={0} overflow="hidden">
      <LinearGradient colors={[atOpacity(ink, 0.12), atOpacity(ink, 0)]} style={styles.wash} />
      <XStack alignItems="center" marginRight={-8}>
        <Byline post={post} />
        <IconButton
          kind="plain"
          tone="secondary"
          icon="ellipsis-horizontal"
          label={t('common.options')}
          onPress={() => onMenu(post)}
        />
      </XStack>
      {text !== '' && (
        <Text
          variant="reading"
          userSelect={whole ? 'text' : undefined}
          numberOfLines={folded ? FOLDED.lines : undefined}>
          {text}
        </Text>
      )}
      {folded && (
        <Button
          kind="plain"
          label={t('wall.readMore')}
          style={styles.more}
          onPress={() => openPost(id)}
        />
      )}
      {verseRef ? (
        <YStack padding={14} borderRadius={RADIUS.field} backgroundColor={tint}>
          <PassageQuote reference={verseRef} maxVerses={whole ? undefined : FOLDED.verses} />
          <ReaderLink reference={verseRef} />
        </YStack>
      ) : null}
      {song && (
        <YStack paddingHorizontal={10} borderRadius={RADIUS.field} backgroundColor={tint}>
          <SongAttachment
            song={song}
            onPress={() =>
              router.push({ pathname: '/song/[id]', params: { id: song.id, key: song.key } })
            }
          />
        </YStack>
      )}
      {photo && !whole ? (
        <Tap feel="row" onPress={() => openPost(id)}>
          {photo}
        </Tap>
      ) : (
        photo
      )}
      {post.status === 'visible' ? (
        <ReactionBar post={post} onComments={() => onComments(post)} />
      ) : (
        <Notice
          tone="paid"
          icon="eye-off"
          text={t(post.underReview ? 'wall.underReview' : 'wall.hidden')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  wash: { position: 'absolute', top: 0, left: 0, right: 0, height: 96, zIndex: -1 },
  byline: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  photo: { width: '100%', borderRadius: RADIUS.field },
  more: { alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -10 },
  reader: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -12 },
});
