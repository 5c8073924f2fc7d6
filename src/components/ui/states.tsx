import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import { hasErrorCode } from '@/lib/api-error';
import { errorText } from '@/lib/i18n/error-text';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Notice } from './notice';
import { Skeleton } from './skeleton';
import { Text } from './text';

type EmptyProps = {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
  children?: ReactNode;
};

export function EmptyState({ icon, title, hint, action, children }: EmptyProps) {
  const colors = useColors();
  const isShort = useWindowDimensions().height < 640;
  return (
    <YStack alignItems="center" gap={8} paddingHorizontal={16} paddingVertical={isShort ? 12 : 36}>
      <View
        padding={20}
        marginBottom={6}
        borderRadius={RADIUS.pill}
        backgroundColor={colors.accentSoft}>
        <Icon name={icon} size={36} tone="accent" />
      </View>
      <Text variant="heading" textAlign="center">
        {title}
      </Text>
      {hint ? (
        <Text tone="secondary" textAlign="center" maxWidth={320}>
          {hint}
        </Text>
      ) : null}
      {action && <Button style={{ marginTop: 10 }} {...action} />}
      {children}
    </YStack>
  );
}

type FailureProps = { error: unknown; onRetry: () => void };

export function ErrorState({ error, onRetry }: FailureProps) {
  const { t } = useTranslation();
  const offline = hasErrorCode(error, 'offline');
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(offline ? 'common.offline' : 'common.failed')}
      hint={errorText(error)}
      action={{ label: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}

/** Stands over content that could not be refreshed. */
export function ErrorNotice({ error, onRetry }: FailureProps) {
  const { t } = useTranslation();
  const offline = hasErrorCode(error, 'offline');
  return (
    <Notice
      tone={offline ? 'paid' : 'danger'}
      icon={offline ? 'cloud-offline' : 'alert-circle'}
      text={offline ? t('common.offline') : errorText(error)}
      action={{ label: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}

type QueryProps<Data> = {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

/** Shows a query's loading, error or offline state, and its data once there is some. */
export function QueryView<Data>({ query, children }: QueryProps<Data>) {
  const { data, error, refetch } = query;
  if (data === undefined) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />;
  }
  return (
    <>
      {error ? <ErrorNotice error={error} onRetry={refetch} /> : null}
      {children(data)}
    </>
  );
}
