import type { SermonOutline } from '@salterio/core/contracts/sermons';
import { MAX_OUTLINE_POINTS, MAX_POINT_LENGTH } from '@salterio/core/rules/sermons';
import { writtenPoints } from '@salterio/core/sermons/outline';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { SheetControl } from '@/components/ui/sheet';
import { toast } from '@/lib/toast';

import { OutlineSheet } from './outline-sheet';
import { outlines } from './store';

type Props = SheetControl & { reference: string; quotation: string };

/** Verses become the last point of an outline, or the passage of a new one. */
export function AddToOutlineSheet({ reference, quotation, ...sheet }: Props) {
  const { t } = useTranslation();

  async function addTo(outline: SermonOutline) {
    const points = [
      ...writtenPoints(outline),
      quotation.length > MAX_POINT_LENGTH ? reference : quotation,
    ];
    if (points.length > MAX_OUTLINE_POINTS) {
      return toast.show(t('sermons.full', { count: MAX_OUTLINE_POINTS }));
    }
    await outlines.save({ ...outline, points });
    toast.show(t('sermons.added'), {
      label: t('sermons.open'),
      onPress: () => router.push(`/sermons/${outline.id}`),
    });
  }

  async function start() {
    sheet.onClose();
    const id = randomUUID();
    await outlines.save({ id, title: '', passage: reference, points: [] });
    router.push(`/sermons/${id}`);
  }

  return (
    <OutlineSheet
      {...sheet}
      title={t('sermons.addTo')}
      subtitle={reference}
      onChoose={(outline) => addTo(outline).catch(toast.error)}
      footer={
        <Button
          large
          icon="add"
          label={t('sermons.newFromPassage')}
          onPress={() => start().catch(toast.error)}
        />
      }
    />
  );
}
