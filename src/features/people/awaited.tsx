import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Skeleton } from '@/components/ui/skeleton';
import { EmptyState, ErrorState } from '@/components/ui/states';
import { hasErrorCode } from '@/lib/api-error';
import { goBack } from '@/lib/navigation';

const isGone = (error: unknown) =>
  hasErrorCode(error, 'not-found') || hasErrorCode(error, 'invalid');

/** A query's data, unless the server has since said that it is hidden or deleted. */
export const stillThere = <Data,>({ data, error }: UseQueryResult<Data>) =>
  isGone(error) ? undefined : data;

/** Stands in for a post, profile or page while it loads, after a failure, or once it is gone. */
export function Awaited({ query, gone }: { query: UseQueryResult; gone: string }) {
  const { t } = useTranslation();
  const { error, refetch } = query;
  if (!error) return <Skeleton />;
  if (!isGone(error)) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <EmptyState
      icon="eye-off-outline"
      title={gone}
      action={{ label: t('common.back'), onPress: goBack }}
    />
  );
}
