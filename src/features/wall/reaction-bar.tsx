import { reactionKindSchema, type Post, type ReactionKind } from '@salterio/core/contracts/wall';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Tap, type TapProps } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';
import { useSuspensionText } from '@/features/moderation/suspension';
import { useColors } from '@/hooks/use-colors';
import { haptics } from '@/lib/haptics';
import { toast } from '@/lib/toast';

import { react } from './reactions';

const GLYPHS = { amen: 'thumbs-up', heart: 'heart', pray: 'flame', praise: 'sparkles' } as const;

type CounterProps = TapProps & { icon: IconName; label: string; count: number; chosen?: boolean };

function Counter({ icon, label, count, chosen, ...tap }: CounterProps) {
  const colors = useColors();
  const tone = chosen ? 'accent' : 'secondary';
  return (
    <Tap
      feel="icon"
      aria-label={`${label}: ${count}`}
      {...tap}
      style={[styles.counter, chosen && { backgroundColor: colors.accentSoft }]}>
      <XStack alignItems="center" gap={3}>
        <Icon name={icon} size={19} tone={tone} />
        {count > 0 && (
          <Text variant="link" tone={tone} tabular maxFontSizeMultiplier={1.2}>
            {count}
          </Text>
        )}
      </XStack>
      <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Tap>
  );
}

export function ReactionBar({ post, onComments }: { post: Post; onComments: () => void }) {
  const { t } = useTranslation();
  const suspension = useSuspensionText();

  function choose(kind: ReactionKind) {
    if (suspension) return toast.show(suspension);
    haptics.select();
    void react(post, kind === post.myReaction ? null : kind);
  }

  return (
    <XStack marginHorizontal={-8} marginBottom={-8}>
      {reactionKindSchema.options.map((kind) => {
        const chosen = kind === post.myReaction;
        return (
          <Counter
            key={kind}
            role="checkbox"
            aria-checked={chosen}
            chosen={chosen}
            icon={chosen ? GLYPHS[kind] : `${GLYPHS[kind]}-outline`}
            label={t(`wall.reactions.${kind}`)}
            count={post.reactions[kind]}
            onPress={() => choose(kind)}
          />
        );
      })}
      <Counter
        icon="chatbubble-outline"
        label={t('wall.comments.action')}
        count={post.commentCount}
        onPress={onComments}
      />
    </XStack>
  );
}

const styles = StyleSheet.create({
  counter: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingVertical: 6,
    borderRadius: RADIUS.small + 2,
  },
});
