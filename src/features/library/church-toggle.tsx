import { useTranslation } from 'react-i18next';

import { Group, OnOffRow } from '@/components/ui/group';
import { useAccount } from '@/lib/session';

export type Sharing = { churchId: string | null; onChange: (churchId: string | null) => void };

/** Nothing for someone who belongs to no church. */
export function ChurchToggle({ churchId, onChange }: Sharing) {
  const { t } = useTranslation();
  const myChurchId = useAccount()?.churchId;
  if (!myChurchId) return null;
  return (
    <Group>
      <OnOffRow
        icon="people-outline"
        label={t('library.own.shareWithChurch')}
        hint={t('library.own.shareWithChurchHint')}
        on={churchId === myChurchId}
        onChange={(on) => onChange(on ? myChurchId : null)}
      />
    </Group>
  );
}
