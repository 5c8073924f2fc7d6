import type { CastSession } from '@salterio/core/contracts/cast';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { askToConfirm } from '@/components/ui/confirm';
import { Group, GroupRow } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { Sheet, type SheetControl } from '@/components/ui/sheet';
import { useAccount } from '@/lib/session';
import { toast } from '@/lib/toast';

import { PairingCard } from './pairing-card';
import { castActions } from './store';

type Props = SheetControl & { session: CastSession; sessions: CastSession[] };

/** The code, for one more screen; the other sessions that the user may control; and the end. */
export function SessionSheet({ session, sessions, ...sheet }: Props) {
  const { t } = useTranslation();
  const userId = useAccount()?.id;
  const isOwn = ({ ownerId }: CastSession) => ownerId === userId;

  async function end() {
    sheet.onClose();
    const question = {
      title: t('cast.end'),
      message: t('cast.endHint'),
      confirmLabel: t('cast.endConfirm'),
      danger: true,
    };
    if (await askToConfirm(question)) await castActions.end(session.code);
  }

  return (
    <Sheet {...sheet} title={t('cast.session')}>
      <PairingCard session={session} />
      {sessions.length > 1 && (
        <Group>
          {sessions.map((each) => (
            <GroupRow
              key={each.code}
              role="radio"
              aria-checked={each.code === session.code}
              label={t(isOwn(each) ? 'cast.mine' : 'cast.shared')}
              hint={`${each.code} · ${t(each.screenConnected ? 'cast.connected' : 'cast.waiting')}`}
              trailing={each.code === session.code ? <Icon name="checkmark" tone="accent" /> : null}
              onPress={() => castActions.choose(each.code)}
            />
          ))}
        </Group>
      )}
      {!sessions.some(isOwn) && (
        <Button
          kind="soft"
          label={t('cast.startOwn')}
          onPress={() => castActions.start().catch(toast.error)}
        />
      )}
      {isOwn(session) && (
        <Button kind="danger" label={t('cast.end')} onPress={() => end().catch(toast.error)} />
      )}
    </Sheet>
  );
}
