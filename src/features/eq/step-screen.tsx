import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { WIDE_FROM } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

const STEPS = ['guide', 'quiet', 'noise', 'result'] as const;
export type Step = (typeof STEPS)[number];

type Props = {
  step: Step;
  heading: string;
  hint: string;
  /** Above the heading, which then speaks only of the children. */
  lead?: ReactNode;
  actions?: ReactNode;
  footer?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
};

/** The frame of each step, which shows how far along it is. */
export function StepScreen({ step, heading, hint, lead, children, ...screen }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const number = STEPS.indexOf(step) + 1;
  return (
    <Screen
      {...screen}
      title={t('eq.title')}
      subtitle={t('eq.step', { number, total: STEPS.length })}
      maxWidth={WIDE_FROM}>
      <XStack aria-hidden gap={6}>
        {STEPS.map((name, index) => (
          <View
            key={name}
            flex={1}
            height={4}
            borderRadius={2}
            backgroundColor={index < number ? colors.accent : colors.accentOutline}
          />
        ))}
      </XStack>
      {lead}
      <YStack gap={4} aria-live="polite">
        <Text role="heading" variant="section">
          {heading}
        </Text>
        <Text tone="secondary">{hint}</Text>
      </YStack>
      {children}
    </Screen>
  );
}
