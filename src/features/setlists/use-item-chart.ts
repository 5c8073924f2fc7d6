import type { SetlistItem } from '@salterio/core/contracts/setlists';
import { itemChart } from '@salterio/core/setlists/item-chart';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { songQuery } from '@/features/songs/use-song';

/** The same chart until the song or its section order changes. Null while it cannot be read. */
export function useItemChart(item: Pick<SetlistItem, 'songId' | 'sectionOrder'> | undefined) {
  const { data, error, refetch } = useQuery({ ...songQuery(item?.songId ?? ''), enabled: !!item });
  const order = item?.sectionOrder.join(' ') ?? '';
  const chart = useMemo(() => (data ? itemChart(data, order.split(' ')) : null), [data, order]);
  return { chart, error, refetch };
}
