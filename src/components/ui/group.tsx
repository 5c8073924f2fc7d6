import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/hooks/use-colors';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Tap, type TapProps } from './tap';
import { Text } from './text';

/** Settings rows on one card, parted by hairlines. */
export function Group({ title, children }: { title?: string; children: ReactNode }) {
  const colors = useColors();
  return (
    <YStack gap={6}>
      {title && (
        <Text role="heading" variant="link" tone="secondary" paddingHorizontal={14}>
          {title}
        </Text>
      )}
      <Card padding={0} gap={0} overflow="hidden">
        {Children.toArray(children).map((row, place) => (
          <View
            key={(row as { key: string }).key}
            borderTopWidth={place === 0 ? 0 : StyleSheet.hairlineWidth}
            borderColor={colors.hairline}>
            {row}
          </View>
        ))}
      </Card>
    </YStack>
  );
}

type GroupRowProps = Omit<TapProps, 'children'> & {
  label: string;
  hint?: string;
  icon?: IconName;
  value?: string;
  danger?: boolean;
  /** Replaces the chevron. */
  trailing?: ReactNode;
};

export function GroupRow({ label, hint, icon, value, danger, trailing, ...tap }: GroupRowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} tone={danger ? 'danger' : 'accent'} />}
      {/* A value that does not fit beside its label goes under it. */}
      <XStack flex={1} flexWrap="wrap" alignItems="center" columnGap={12} minWidth={0}>
        <YStack flexGrow={1} flexShrink={1}>
          <Text variant="row" fontWeight="500" tone={danger ? 'danger' : 'text'}>
            {label}
          </Text>
          {hint ? (
            <Text variant="detail" tone="secondary">
              {hint}
            </Text>
          ) : null}
        </YStack>
        {value ? (
          <Text tone="secondary" numberOfLines={1}>
            {value}
          </Text>
        ) : null}
      </XStack>
      {trailing === undefined && tap.onPress ? (
        <Icon name="chevron-forward" size={16} tone="tertiary" />
      ) : (
        trailing
      )}
    </>
  );
  return tap.onPress ? (
    <Tap feel="row" {...tap} style={ROW}>
      {content}
    </Tap>
  ) : (
    <View {...ROW}>{content}</View>
  );
}

type OnOffRowProps = Pick<GroupRowProps, 'label' | 'hint' | 'icon' | 'disabled'> & {
  on: boolean;
  onChange: (on: boolean) => void;
};

export function OnOffRow({ on, onChange, ...row }: OnOffRowProps) {
  const colors = useColors();
  return (
    <GroupRow
      {...row}
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={
        <View
          width={56}
          padding={2}
          borderRadius={14}
          backgroundColor={on ? colors.accent : colors.inset}>
          <View
            width={32}
            height={24}
            x={on ? 20 : 0}
            transition="fade"
            borderRadius={12}
            backgroundColor={on ? colors.onAccent : colors.tertiary}
          />
        </View>
      }
    />
  );
}

const ROW = {
  minHeight: 50,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  paddingHorizontal: 14,
  paddingVertical: 8,
} as const;
