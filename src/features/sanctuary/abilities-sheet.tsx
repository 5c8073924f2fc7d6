import type { Progress } from '@salterio/core/games/progress';
import { ABILITIES, type Ability, nextRankCost } from '@salterio/core/sanctuary/abilities';
import { faithLeft, withNextRank } from '@salterio/core/sanctuary/faith';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Cover } from '@/components/ui/cover';
import { Sheet, type SheetControl } from '@/components/ui/sheet';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { playSound } from '@/features/games/sounds';
import { progressActions, useProgress } from '@/features/games/store';
import { haptics } from '@/lib/haptics';

import { ABILITY_LOOKS } from './ability-looks';

function Offer({ ability, progress }: { ability: Ability; progress: Progress }) {
  const { t } = useTranslation();
  const name = t(`sanctuary.abilities.${ability}.name`);
  const rank = progress.abilities[ability];
  const cost = nextRankCost(rank);
  const improved = withNextRank(progress, ability);

  function buy() {
    if (!improved) return;
    progressActions.save(improved);
    playSound('wonder');
    haptics.success();
  }

  return (
    <Card flexDirection="row" alignItems="center" gap={12}>
      <Cover {...ABILITY_LOOKS[ability]} size={44} radius={22} />
      <YStack flex={1} gap={2}>
        <Text variant="row">{name}</Text>
        <Text variant="detail" tone="secondary">
          {t(`sanctuary.abilities.${ability}.effect`)}
        </Text>
        {rank > 0 && (
          <Text variant="caption" tone="accent">
            {t('sanctuary.usesPerLevel', { count: rank })}
          </Text>
        )}
      </YStack>
      {cost === null ? (
        <Tag tone="success" icon="checkmark" label={t('sanctuary.mastered')} />
      ) : (
        <Button
          icon="flame"
          label={String(cost)}
          aria-label={t('sanctuary.buy', { name, cost })}
          disabled={!improved}
          onPress={buy}
        />
      )}
    </Card>
  );
}

export function AbilitiesSheet(sheet: SheetControl) {
  const { t } = useTranslation();
  const progress = useProgress('sanctuary');
  return (
    <Sheet
      {...sheet}
      title={t('sanctuary.abilitiesTitle')}
      subtitle={t('sanctuary.faithLeft', { count: faithLeft(progress) })}>
      {ABILITIES.map((ability) => (
        <Offer key={ability} ability={ability} progress={progress} />
      ))}
      <Text variant="detail" tone="secondary" textAlign="center">
        {t('sanctuary.faithHint')}
      </Text>
    </Sheet>
  );
}
