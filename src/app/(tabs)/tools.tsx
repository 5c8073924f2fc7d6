import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';

export default function Tab() {
  const { t } = useTranslation();
  return <Screen kind="tab" title={t('common.tabs.tools')} />;
}
