import type { Setlist, SetlistItem } from '@salterio/core/contracts/setlists';
import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { atOpacity, GRADIENTS } from '@/constants/colors';
import { RADIUS } from '@/constants/metrics';
import { useStoredSongs } from '@/features/library/song-store';
import { useColors } from '@/hooks/use-colors';
import { useTextWidth } from '@/hooks/use-text-width';
import { useLanguage } from '@/lib/preferences';

import { BandmateAvatar } from './band-sheet';
import { longDay } from './dates';
import { stageRoute } from './routes';
import { CONTEXT_HUES, SetlistCover, useSetlistSummary } from './setlist-row';
import type { SetlistSheet } from './setlist-sheets';

const FACES_SHOWN = 4;

function Readiness({ items }: { items: SetlistItem[] }) {
  const { t } = useTranslation();
  const songs = useStoredSongs();
  const stored = items.filter(({ songId }) => songs.has(songId)).length;
  return stored === items.length ? (
    <Tag icon="checkmark-circle" tone="success" label={t('setlists.stored')} />
  ) : (
    <Tag
      icon="cloud-download"
      tone="paid"
      label={t('setlists.storing', { stored, total: items.length })}
    />
  );
}

type Props = { setlist: Setlist; items: SetlistItem[]; onOpen: (sheet: SetlistSheet) => void };

export function SetlistHero({ setlist, items, onOpen }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const summary = useSetlistSummary(setlist);
  const size = useTextWidth() < 360 ? 72 : 112;
  const glow = atOpacity(GRADIENTS[CONTEXT_HUES[setlist.context]][0], 0.4);
  const nextStep =
    items.length === 0
      ? ({ icon: 'add', label: t('setlists.addSongs'), onPress: () => onOpen('songs') } as const)
      : ({
          icon: 'play',
          label: t('setlists.openStage'),
          onPress: () => router.push(stageRoute(setlist.id)),
        } as const);

  return (
    <YStack gap={14} paddingTop={6} paddingBottom={12}>
      <XStack gap={16} alignItems="center">
        <View borderRadius={size / 4} boxShadow={`0 10px 18px ${glow}`}>
          <SetlistCover setlist={setlist} size={size} />
        </View>
        <YStack flex={1} gap={3}>
          <Text
            role="heading"
            variant={setlist.name.length > 24 ? 'section' : 'title'}
            maxFontSizeMultiplier={1.3}>
            {setlist.name}
          </Text>
          <Text tone="secondary">{longDay(setlist.date, language)}</Text>
          <Text variant="detail" tone="tertiary">
            {summary}
          </Text>
          <XStack paddingTop={3}>{items.length > 0 && <Readiness items={items} />}</XStack>
        </YStack>
      </XStack>
      <XStack gap={8} paddingTop={4} flexWrap="wrap">
        <Button large style={styles.grow} {...nextStep} />
        <Button
          large
          kind="soft"
          icon="qr-code"
          label={t('common.share')}
          style={styles.grow}
          onPress={() => onOpen('invitation')}
        />
      </XStack>
      <Tap feel="row" onPress={() => onOpen('band')}>
        <Card flexDirection="row" alignItems="center" paddingVertical={10}>
          <XStack paddingRight={8}>
            {setlist.members.slice(0, FACES_SHOWN).map((member) => (
              <View
                key={member.userId}
                marginRight={-8}
                borderWidth={2}
                borderRadius={RADIUS.pill}
                borderColor={colors.card}>
                <BandmateAvatar mate={member} size={30} />
              </View>
            ))}
          </XStack>
          <YStack flex={1}>
            <Text variant="row">{t('setlists.band.title')}</Text>
            <Text variant="detail" tone="secondary">
              {t('setlists.people', { count: setlist.members.length })}
            </Text>
          </YStack>
          <Icon name="chevron-forward" size={16} tone="tertiary" />
        </Card>
      </Tap>
    </YStack>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
