import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useIsOffline } from '@/lib/connection';

/** Says why a search covers only the songs on the device. */
export function DeviceOnlyNotice() {
  const { t } = useTranslation();
  const offline = useIsOffline();
  return (
    <Notice
      tone="paid"
      icon={offline ? 'cloud-offline' : 'hourglass'}
      text={t(offline ? 'songs.offline' : 'songs.slow')}
    />
  );
}
