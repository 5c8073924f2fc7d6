import type { Chart } from '@salterio/core/chart/model';
import { MAX_ORDERED_SECTIONS } from '@salterio/core/rules/setlists';
import { sectionCodes } from '@salterio/core/setlists/section-order';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Group } from '@/components/ui/group';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';
import { useSectionTitles } from '@/features/chart/use-section-titles';
import { useColors } from '@/hooks/use-colors';

type Props = { chart: Chart; order: string[]; onChange: (order: string[]) => void };

/** Builds V1 C V2 C C by tapping the song's sections, and takes one out by tapping it. */
export function SectionOrderEditor({ chart, order, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const titles = useSectionTitles(chart);
  const choices = order.length < MAX_ORDERED_SECTIONS ? [...sectionCodes(chart)] : [];

  return (
    <Group title={t('setlists.item.order')}>
      <YStack padding={12} minHeight={68} justifyContent="center">
        {order.length === 0 && <Text tone="secondary">{t('setlists.item.asWritten')}</Text>}
        <XStack flexWrap="wrap" gap={6}>
          {order.map((section, index) => (
            <Tap
              key={index}
              aria-label={t('setlists.item.drop', { section, place: index + 1 })}
              style={[styles.code, { backgroundColor: colors.accent }]}
              onPress={() => onChange(order.filter((_, other) => other !== index))}>
              <Text variant="button" tone="onAccent">
                {section}
              </Text>
            </Tap>
          ))}
        </XStack>
      </YStack>
      <XStack flexWrap="wrap" columnGap={8} paddingHorizontal={12} paddingVertical={6}>
        {choices.map(([code, index]) => (
          <Chip
            key={code}
            icon="add"
            label={titles[index]}
            aria-label={t('setlists.item.append', { section: titles[index] })}
            onPress={() => onChange([...order, code])}
          />
        ))}
        {order.length > 0 && (
          <Chip icon="refresh" label={t('setlists.item.reset')} onPress={() => onChange([])} />
        )}
      </XStack>
    </Group>
  );
}

const styles = StyleSheet.create({
  code: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADIUS.small,
  },
});
