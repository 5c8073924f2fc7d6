import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { Children, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Hue } from '@/constants/colors';

import { Card } from './card';
import { Cover } from './cover';
import type { IconName } from './icon';
import { Tap } from './tap';
import { Text } from './text';

type GridProps = { columns?: number; gap?: number; children: ReactNode };

/** Equal columns: two on a phone, three or four where there is room. */
export function Grid({ columns, gap = 12, children }: GridProps) {
  const { width } = useWindowDimensions();
  const count = columns ?? (width >= 720 ? 4 : width >= 500 ? 3 : 2);
  return (
    <XStack flexWrap="wrap" margin={-gap / 2}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View width={`${Math.floor(10_000 / count) / 100}%`} padding={gap / 2}>
              {child}
            </View>
          ),
      )}
    </XStack>
  );
}

type TileProps = { title: string; hint?: string; icon: IconName; hue: Hue; onPress: () => void };

/** A shortcut card with a gradient icon. */
export function Tile({ title, hint, icon, hue, onPress }: TileProps) {
  return (
    <Tap style={{ flexGrow: 1 }} onPress={onPress}>
      <Card flexGrow={1}>
        <Cover hue={hue} icon={icon} size={42} radius={13} />
        <YStack gap={2}>
          {/* Any larger, and "Harmonizador" breaks in two on a phone. */}
          <Text variant="row" maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
          {hint ? (
            <Text variant="detail" tone="secondary">
              {hint}
            </Text>
          ) : null}
        </YStack>
      </Card>
    </Tap>
  );
}
