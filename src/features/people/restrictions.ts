import type { Restriction } from '@salterio/core/contracts/people';
import type { Person } from '@salterio/core/contracts/person';
import { t } from 'i18next';

import { askToConfirm } from '@/components/ui/confirm';
import { toast } from '@/lib/toast';

import { setRestriction } from './people-api';

export const lift = ({ id, displayName: name }: Person, kind: Restriction) =>
  setRestriction(id, kind, false).then(
    () => toast.show(t(`people.${kind}.lifted`, { name })),
    toast.error,
  );

/** A mute can be undone on the spot. A block also ends follows, so it asks first. */
export async function impose(person: Person, kind: Restriction): Promise<void> {
  const name = person.displayName;
  if (kind === 'block') {
    const confirmed = await askToConfirm({
      title: t('people.block.question', { name }),
      message: t('people.block.effects'),
      confirmLabel: t('people.block.impose'),
      danger: true,
    });
    if (!confirmed) return;
  }
  const undo = { label: t('common.undo'), onPress: () => void lift(person, kind) };
  await setRestriction(person.id, kind, true).then(
    () => toast.show(t(`people.${kind}.imposed`, { name }), kind === 'mute' ? undo : undefined),
    toast.error,
  );
}
