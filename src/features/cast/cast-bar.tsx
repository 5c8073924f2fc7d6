import type { CastSession } from '@salterio/core/contracts/cast';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Glass } from '@/components/ui/glass';
import { Text } from '@/components/ui/text';
import { WIDE_FROM } from '@/constants/metrics';

import { control } from './use-cast';

/** Blackout, previous and next, under the thumb. */
export function CastBar({ session }: { session: CastSession }) {
  const { t } = useTranslation();
  const { deck, index, blackout } = session;
  const count = deck?.slides.length ?? 0;

  return (
    <Glass radius={34} style={styles.bar}>
      <IconButton
        role="switch"
        aria-checked={blackout}
        kind={blackout ? 'primary' : 'neutral'}
        size={44}
        icon={blackout ? 'eye-off' : 'eye-off-outline'}
        label={t('cast.blackout')}
        onPress={() => control(session, { blackout: !blackout })}
      />
      <YStack flex={1} minWidth={0} paddingLeft={2}>
        <Text variant="row" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {deck?.slides[index].text.replaceAll('\n', ' ') ?? t('cast.nothingShown')}
        </Text>
        {deck && (
          <Text
            aria-live="polite"
            variant="detail"
            tone="secondary"
            tabular
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}>
            {`${t('cast.position', { number: index + 1, count })} · ${deck.title}`}
          </Text>
        )}
      </YStack>
      <IconButton
        kind="soft"
        size={44}
        icon="chevron-back"
        label={t('cast.previous')}
        disabled={index === 0}
        onPress={() => control(session, { index: index - 1 })}
      />
      <IconButton
        kind="primary"
        size={54}
        icon="chevron-forward"
        label={t('cast.next')}
        disabled={index + 1 >= count}
        onPress={() => control(session, { index: index + 1 })}
      />
    </Glass>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: WIDE_FROM,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 7,
    paddingLeft: 12,
  },
});
