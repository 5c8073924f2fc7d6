import type { OutlineText } from '@salterio/core/contracts/sermons';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/ui/menu-sheet';
import type { SheetControl } from '@/components/ui/sheet';
import type { Passage } from '@/features/bible/use-passage';
import { castFromAnywhere } from '@/features/cast/cast-from-anywhere';
import { toast } from '@/lib/toast';

import { outlineDeck, shareOutline } from './outline-outputs';
import { outlines } from './store';

type Props = SheetControl & { id: string; outline: OutlineText; passage?: Passage };

export function OutlineMenu({ id, outline, passage, ...sheet }: Props) {
  const { t } = useTranslation();

  async function remove() {
    router.dismissTo('/sermons');
    await outlines.remove(id);
    toast.show(t('sermons.deleted'), {
      label: t('common.undo'),
      onPress: () => outlines.save({ ...outline, id }).catch(toast.error),
    });
  }

  return (
    <MenuSheet
      {...sheet}
      title={outline.title.trim() || t('sermons.untitled')}
      items={[
        {
          label: t('sermons.share'),
          icon: 'share-outline',
          onPress: () => shareOutline(outline, passage).catch(toast.error),
        },
        {
          label: t('cast.action'),
          icon: 'tv-outline',
          onPress: () => castFromAnywhere(outlineDeck(outline, passage)).catch(toast.error),
        },
        {
          label: t('common.delete'),
          icon: 'trash-outline',
          danger: true,
          onPress: () => remove().catch(toast.error),
        },
      ]}
    />
  );
}
