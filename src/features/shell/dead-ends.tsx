import { router, type ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Page, Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';

export function MissingScreen() {
  const { t } = useTranslation();
  return (
    <Screen title="Salterio">
      <EmptyState
        icon="compass-outline"
        title={t('common.missing')}
        hint={t('common.missingHint')}
        action={{ label: t('common.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Page>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crashed')}
        hint={t('common.crashedHint')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </Page>
  );
}
