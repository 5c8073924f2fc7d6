import type { SermonOutline } from '@salterio/core/contracts/sermons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/list';
import { Sheet, type SheetControl } from '@/components/ui/sheet';
import { EmptyState } from '@/components/ui/states';

import { OutlineRow } from './outline-row';
import { useOutlines } from './store';

type Props = SheetControl & {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  onChoose: (outline: SermonOutline) => void;
};

/** Picks one of the user's outlines. */
export function OutlineSheet({ onChoose, ...sheet }: Props) {
  const { t } = useTranslation();
  const all = useOutlines();
  return (
    <Sheet {...sheet} tall scroll={false}>
      <List
        data={all}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <EmptyState
            icon="document-text-outline"
            title={t('sermons.empty')}
            hint={t('sermons.emptyHint')}
          />
        }
        renderItem={({ item }) => (
          <OutlineRow
            outline={item}
            onPress={() => {
              sheet.onClose();
              onChoose(item);
            }}
          />
        )}
      />
    </Sheet>
  );
}
