import type { Account } from '@salterio/core/contracts/accounts';
import { isPaidPlan } from '@salterio/core/rules/plans';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Cover } from '@/components/ui/cover';
import { Icon } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';

import { planActions } from './store';

export function MembershipCard({ account: { plan, church } }: { account: Account }) {
  const { t } = useTranslation();
  const paid = isPaidPlan(plan);
  const name = plan === 'church' && church ? church.plan : plan;
  return (
    <Tap feel="row" onPress={() => planActions.offerUpgrade('general')}>
      <Card flexDirection="row" alignItems="center" gap={12}>
        <Cover hue="wheat" icon={paid ? 'diamond' : 'diamond-outline'} size={46} radius={23} />
        <YStack flex={1} gap={2}>
          <Text variant="row">{t(`plans.names.${name}`)}</Text>
          <Text variant="detail" tone="secondary">
            {t(`plans.summaries.${plan}`)}
          </Text>
        </YStack>
        {paid ? (
          <Icon name="checkmark-circle" size={24} tone="paid" />
        ) : (
          <Tag tone="paid" label={t('plans.seePro')} />
        )}
      </Card>
    </Tap>
  );
}
