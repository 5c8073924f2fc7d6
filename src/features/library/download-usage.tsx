import type { Favorite } from '@salterio/core/contracts/library';
import { downloadLimit, PRO_DOWNLOADS } from '@salterio/core/rules/library';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Cover } from '@/components/ui/cover';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { planActions, useIsPaid } from '@/features/plans/store';
import { useAccount } from '@/lib/session';
import { toast } from '@/lib/toast';

import { countDownloads, favoriteActions } from './favorites';

export function DownloadUsage({ songs }: { songs: readonly Favorite[] }) {
  const { t } = useTranslation();
  const isPaid = useIsPaid();
  const limit = downloadLimit(useAccount()?.plan);
  const used = countDownloads(songs);
  const absent = songs.filter(({ downloadedAt }) => !downloadedAt);
  const full = used >= limit;
  const usage = t('library.downloads.usage', { used, limit });

  return (
    <Card gap={12}>
      <XStack alignItems="center" gap={12}>
        <Cover hue="olive" icon="download" size={42} radius={13} />
        <YStack flex={1}>
          <Text variant="heading" tabular>
            {usage}
          </Text>
          <Text variant="detail" tone="secondary">
            {t('library.downloads.uncounted')}
          </Text>
        </YStack>
      </XStack>
      <ProgressBar label={usage} share={used / limit} tone={full ? 'paid' : 'accent'} />
      {used > limit && (
        <Text variant="detail" tone="paid">
          {t('library.downloads.overLimit', { limit })}
        </Text>
      )}
      {!full && absent.length > 0 && (
        <Button
          kind="soft"
          icon="download-outline"
          label={t('library.downloads.getRest', { count: absent.length })}
          onPress={() => favoriteActions.download(absent).catch(toast.error)}
        />
      )}
      {full && !isPaid && (
        <Button
          kind="soft"
          icon="sparkles"
          label={t('library.downloads.upgrade', { limit: PRO_DOWNLOADS })}
          onPress={() => planActions.offerUpgrade('downloads')}
        />
      )}
    </Card>
  );
}
