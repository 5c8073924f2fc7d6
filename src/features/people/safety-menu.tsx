import type { Target } from '@salterio/core/contracts/moderation';
import { restrictionSchema, type Restriction } from '@salterio/core/contracts/people';
import type { Person } from '@salterio/core/contracts/person';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet, type MenuItem } from '@/components/ui/menu-sheet';
import type { SheetControl } from '@/components/ui/sheet';
import { ReportSheet } from '@/features/moderation/report-sheet';
import { useAccount } from '@/lib/session';
import { toast } from '@/lib/toast';

import { useRestricted } from './people-api';
import { impose, lift } from './restrictions';

const ICONS = { mute: 'volume-mute-outline', block: 'ban-outline' } as const;

type Props = SheetControl & {
  /** The author, or the person whose profile it is. */
  person: Person;
  target: Target;
  excerpt?: string;
  /** Offered for the user's own content, and with `ofOthers` for anyone's. */
  removal?: { label: string; ofOthers?: boolean; run: () => Promise<void> };
};

/** The menu of a post, comment, story or profile: report, mute, block and delete. */
export function SafetyMenu({ person, target, excerpt, removal, ...sheet }: Props) {
  const { t } = useTranslation();
  const own = useAccount()?.id === person.id;
  const restricted = useRestricted().data;
  const [reporting, setReporting] = useState(false);

  function restrictionItem(kind: Restriction): MenuItem {
    const active = restricted?.[kind].some(({ id }) => id === person.id);
    return {
      icon: ICONS[kind],
      label: t(active ? `people.${kind}.lift` : `people.${kind}.impose`),
      hint: active ? undefined : t(`people.${kind}.hint`),
      onPress: () => void (active ? lift : impose)(person, kind),
    };
  }

  const report: MenuItem = {
    icon: 'flag-outline',
    label: t(`moderation.report.${target.targetType}`),
    onPress: () => setReporting(true),
  };

  return (
    <>
      <MenuSheet
        {...sheet}
        title={person.displayName}
        subtitle={excerpt}
        items={[
          ...(own ? [] : [report, ...restrictionSchema.options.map(restrictionItem)]),
          removal &&
            (own || removal.ofOthers) && {
              icon: 'trash-outline',
              label: removal.label,
              danger: true,
              onPress: () => void removal.run().catch(toast.error),
            },
        ]}
      />
      <ReportSheet target={target} open={reporting} onClose={() => setReporting(false)} />
    </>
  );
}
