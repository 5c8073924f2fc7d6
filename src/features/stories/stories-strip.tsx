import { View } from '@tamagui/core';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Strip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Tap, type TapProps } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { GRADIENTS } from '@/constants/colors';
import { RADIUS } from '@/constants/metrics';
import type { Member } from '@/features/people/members-only';
import { PersonAvatar } from '@/features/people/person-avatar';
import { useColors } from '@/hooks/use-colors';

import { firstUnseen, inWatchingOrder } from './order';
import { useSeenIds, useStoryDraft } from './store';
import { useReels } from './stories-api';

const FACE = 56;
const UNSEEN_RING = [GRADIENTS.wheat[0], GRADIENTS.rose[0], GRADIENTS.violet[0]] as const;

type BubbleProps = TapProps & { caption: string; unseen?: boolean; children: ReactNode };

function Bubble({ caption, unseen, children, ...tap }: BubbleProps) {
  const colors = useColors();
  return (
    <Tap {...tap} style={styles.bubble}>
      <LinearGradient
        colors={unseen ? UNSEEN_RING : [colors.hairline, colors.hairline]}
        start={{ x: 0, y: 1 }}
        end={{ x: 1, y: 0 }}
        style={styles.ring}>
        <View padding={2.5} borderRadius={RADIUS.pill} backgroundColor={colors.card}>
          {children}
        </View>
      </LinearGradient>
      <Text
        variant="caption"
        tone={unseen ? 'text' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </Tap>
  );
}

export function StoriesStrip({ account }: Member) {
  const { t } = useTranslation();
  const seenIds = useSeenIds();
  const draft = useStoryDraft();
  const reels = inWatchingOrder(useReels().data ?? [], account.id, seenIds);
  return (
    <Strip gap={6}>
      <Bubble
        aria-label={t('stories.new')}
        caption={t(draft ? 'stories.draft' : 'stories.add')}
        onPress={() => router.push('/stories/new')}>
        <View width={FACE} height={FACE} alignItems="center" justifyContent="center">
          <Icon name={draft ? 'cloud-upload-outline' : 'add'} size={28} tone="accent" />
        </View>
      </Bubble>
      {reels.map((reel) => {
        const { id, displayName: name } = reel.author;
        const unseen = !!firstUnseen(reel, seenIds);
        return (
          <Bubble
            key={id}
            aria-label={t(unseen ? 'stories.unseenOf' : 'stories.of', { name })}
            caption={id === account.id ? t('stories.yours') : name.split(' ')[0]}
            unseen={unseen}
            onPress={() => router.push({ pathname: '/stories/[id]', params: { id } })}>
            <PersonAvatar person={reel.author} size={FACE} />
          </Bubble>
        );
      })}
    </Strip>
  );
}

const styles = StyleSheet.create({
  bubble: { width: 72, alignItems: 'center', gap: 4 },
  ring: { padding: 2.5, borderRadius: RADIUS.pill },
});
