import { keyName, transposeKey } from '@salterio/core/music/key';
import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/constants/metrics';
import { goBack } from '@/lib/navigation';

import { LinkBadge } from './link-badge';
import { playerChoices, type PlayerSetup } from './player-store';
import type { StageSheet } from './stage-sheets';
import type { Part } from './use-scene';

type Opens = { onOpen: (sheet: StageSheet) => void };

type HeaderProps = Opens & { title: string; place: number; total: number; children?: ReactNode };

export function StageHeader({ title, place, total, onOpen, children }: HeaderProps) {
  const { t } = useTranslation();
  return (
    <XStack alignItems="center" paddingTop={6} paddingHorizontal={GUTTER - 3}>
      <IconButton icon="chevron-down" label={t('stage.minimise')} onPress={goBack} />
      <YStack flex={1} minWidth={0} gap={2} paddingHorizontal={8}>
        <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <XStack alignItems="center" columnGap={8} flexWrap="wrap">
          <LinkBadge />
          {total > 0 && (
            <Text
              aria-label={t('setlists.item.place', { place, total })}
              role="note"
              variant="caption"
              tone="secondary"
              tabular>
              {place}/{total}
            </Text>
          )}
        </XStack>
      </YStack>
      {children}
      <IconButton icon="list" label={t('stage.order')} onPress={() => onOpen('order')} />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.options')}
        onPress={() => onOpen('menu')}
      />
    </XStack>
  );
}

type ToolsProps = Opens & { part: Part; setup: PlayerSetup; leads: boolean };

/** The band's key, and what this player makes of it. */
export function ReadingTools({ part, setup, leads, onOpen }: ToolsProps) {
  const { t } = useTranslation();
  const { reading, notation, lyricsOnly, wholeChart } = setup;
  const { key, capo } = part.view;
  const sounding = t('stage.keyIs', { key: keyName(part.soundingKey, notation) });
  const read = keyName(transposeKey(key, -capo), notation);
  const instrument = t(`stage.readings.${reading}`);
  const transposes = reading === 'bFlat' || reading === 'eFlat';
  const terms = capo > 0 ? t('setlists.item.capoAt', { capo }) : instrument;
  const mine = lyricsOnly
    ? t('chart.lyricsOnly')
    : capo > 0 || transposes
      ? `${terms} · ${read}`
      : terms;

  return (
    <XStack alignItems="center" columnGap={8} flexWrap="wrap">
      {leads ? (
        <Chip icon="swap-vertical" label={sounding} onPress={() => onOpen('key')} />
      ) : (
        <Text variant="heading" tone="accent" paddingRight={4}>
          {sounding}
        </Text>
      )}
      <Chip
        icon="options"
        label={mine}
        aria-label={`${t('stage.mine')}: ${mine}`}
        onPress={() => onOpen('player')}
      />
      <View marginLeft="auto">
        <IconButton
          role="switch"
          aria-checked={wholeChart}
          kind={wholeChart ? 'primary' : 'card'}
          icon="reader-outline"
          label={t('stage.wholeChart')}
          onPress={() => playerChoices.change({ wholeChart: !wholeChart })}
        />
      </View>
    </XStack>
  );
}
