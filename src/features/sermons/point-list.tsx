import { MAX_OUTLINE_POINTS, MAX_POINT_LENGTH } from '@salterio/core/rules/sermons';
import { XStack, YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, type TextStyle } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { haptics } from '@/lib/haptics';

type Props = {
  points: string[];
  onChange: (points: string[]) => void;
  onRemove: (index: number) => void;
};

export function PointList({ points, onChange, onRemove }: Props) {
  const { t } = useTranslation();
  const [addedAt, setAddedAt] = useState<number>();

  function swap(index: number, other: number) {
    // The caret would stay behind, in what is now another point.
    Keyboard.dismiss();
    haptics.select();
    onChange(points.with(index, points[other]).with(other, points[index]));
  }

  return (
    <YStack gap={10}>
      {points.map((point, index) => {
        const number = index + 1;
        return (
          <Card key={index} gap={0} padding={8} paddingTop={0}>
            <XStack alignItems="center" paddingLeft={8}>
              <Text aria-hidden variant="link" tone="accent" flex={1}>
                {t('sermons.point', { number })}
              </Text>
              <IconButton
                {...QUIET}
                icon="arrow-up"
                label={t('sermons.moveUp', { number })}
                disabled={index === 0}
                onPress={() => swap(index, index - 1)}
              />
              <IconButton
                {...QUIET}
                icon="arrow-down"
                label={t('sermons.moveDown', { number })}
                disabled={number === points.length}
                onPress={() => swap(index, index + 1)}
              />
              <IconButton
                {...QUIET}
                icon="trash-outline"
                label={t('sermons.removePoint', { number })}
                onPress={() => onRemove(index)}
              />
            </XStack>
            <TextField
              hideLabel
              multiline
              scrollEnabled={false}
              autoFocus={index === addedAt && !point}
              label={t('sermons.point', { number })}
              placeholder={t('sermons.pointPlaceholder')}
              maxLength={MAX_POINT_LENGTH}
              hint={point.length >= MAX_POINT_LENGTH ? t('sermons.pointFull') : undefined}
              style={GROWING}
              value={point}
              onChangeText={(text) => onChange(points.with(index, text))}
            />
          </Card>
        );
      })}
      <Button
        kind="soft"
        icon="add"
        label={t('sermons.addPoint')}
        disabled={points.length >= MAX_OUTLINE_POINTS}
        onPress={() => {
          setAddedAt(points.length);
          onChange([...points, '']);
        }}
      />
    </YStack>
  );
}

const QUIET = { kind: 'plain', tone: 'secondary', size: 34 } as const;

// A phone's field grows with its text by itself.
const GROWING = {
  minHeight: 68,
  ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
} as TextStyle;
