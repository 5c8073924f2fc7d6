import type { Setlist } from '@salterio/core/contracts/setlists';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { askToConfirm } from '@/components/ui/confirm';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { useAccount } from '@/lib/session';
import { toast } from '@/lib/toast';

import { BandSheet } from './band-sheet';
import { DetailsSheet } from './details-sheet';
import { setlistEdits } from './edits';
import { InvitationSheet } from './invitation-sheet';
import { castRoute, setlistRoute } from './routes';
import { setlistsApi } from './setlists-api';
import { shareSetlist } from './share-setlist';
import { SongPickerSheet } from './song-picker-sheet';

export type SetlistSheet = 'menu' | 'details' | 'duplicate' | 'songs' | 'band' | 'invitation';

type Props = {
  setlist: Setlist;
  opened: SetlistSheet | null;
  onOpen: (sheet: SetlistSheet | null) => void;
};

export function SetlistSheets({ setlist, opened, onOpen }: Props) {
  const { t } = useTranslation();
  const myId = useAccount()?.id ?? '';
  const { id, name, context } = setlist;
  const sheet = (which: SetlistSheet) => ({ open: opened === which, onClose: () => onOpen(null) });

  const farewell = (kind: 'leave' | 'delete', act: () => Promise<void>) => ({
    label: t(`setlists.${kind}`),
    danger: true,
    async onPress() {
      const title = t(`setlists.${kind}`);
      const message = t(`setlists.${kind}Hint`, { name });
      if (!(await askToConfirm({ title, message, confirmLabel: title, danger: true }))) return;
      await act().then(() => router.dismissTo('/stage'), toast.error);
    },
  });

  return (
    <>
      <MenuSheet
        {...sheet('menu')}
        title={name}
        items={[
          {
            icon: 'create-outline',
            label: t('setlists.details'),
            onPress: () => onOpen('details'),
          },
          {
            icon: 'copy-outline',
            label: t('setlists.duplicate'),
            onPress: () => onOpen('duplicate'),
          },
          {
            icon: 'tv-outline',
            label: t('setlists.cast'),
            onPress: () => router.push(castRoute(id)),
          },
          {
            icon: 'document-outline',
            label: t('library.share.pdf'),
            onPress: () => shareSetlist(setlist, 'pdf').catch(toast.error),
          },
          {
            icon: 'chatbubble-outline',
            label: t('library.share.text'),
            onPress: () => shareSetlist(setlist, 'text').catch(toast.error),
          },
          setlist.members.length > 1 && {
            icon: 'exit-outline',
            ...farewell('leave', () => setlistsApi.removeMember(id, myId)),
          },
          setlist.ownerId === myId && {
            icon: 'trash-outline',
            ...farewell('delete', () => setlistEdits.remove(setlist)),
          },
        ]}
      />
      <DetailsSheet
        {...sheet('details')}
        title={t('setlists.details')}
        action={t('common.save')}
        initial={setlist}
        onSave={(details) => setlistEdits.describe(setlist, details)}
      />
      <DetailsSheet
        {...sheet('duplicate')}
        title={t('setlists.duplicate')}
        action={t('setlists.createAction')}
        initial={{ name, context }}
        onSave={async (details) => {
          router.replace(setlistRoute(await setlistEdits.duplicate(setlist, details)));
          toast.show(t('setlists.duplicated'));
        }}
      />
      <SongPickerSheet {...sheet('songs')} setlistId={id} />
      <BandSheet {...sheet('band')} setlist={setlist} onInvite={() => onOpen('invitation')} />
      <InvitationSheet {...sheet('invitation')} setlist={setlist} />
    </>
  );
}
