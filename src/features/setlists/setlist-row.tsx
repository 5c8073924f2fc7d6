import type { Setlist, SetlistContext } from '@salterio/core/contracts/setlists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Cover } from '@/components/ui/cover';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { Hue } from '@/constants/colors';
import { useLanguage } from '@/lib/preferences';

import { useSetlistItems } from './collections';
import { formatDay, longDay } from './dates';

export const CONTEXT_HUES: Record<SetlistContext, Hue> = {
  service: 'sky',
  youth: 'clay',
  conference: 'violet',
};

/** A leaf of the calendar, in the colour of the occasion. */
export function SetlistCover({ setlist, size }: { setlist: Setlist; size: number }) {
  const month = formatDay(setlist.date, useLanguage(), { month: 'short' }).replace('.', '');
  const lettering = { color: '#FFFFFF', fontWeight: '800', allowFontScaling: false } as const;
  return (
    <Cover hue={CONTEXT_HUES[setlist.context]} size={size}>
      <Text {...lettering} fontSize={size * 0.18} letterSpacing={size * 0.015}>
        {month.toUpperCase()}
      </Text>
      <Text {...lettering} fontSize={size * 0.42} lineHeight={Math.round(size * 0.46)}>
        {Number(setlist.date.slice(-2))}
      </Text>
    </Cover>
  );
}

/** "Culto · 5 canciones". */
export function useSetlistSummary({ id, context }: Setlist): string {
  const { t } = useTranslation();
  const count = useSetlistItems(id).length;
  return `${t(`setlists.contexts.${context}`)} · ${t('setlists.songs', { count })}`;
}

type Props = { setlist: Setlist; current?: boolean; trailing?: ReactNode; onPress: () => void };

export function SetlistRow({ setlist, ...row }: Props) {
  const day = longDay(setlist.date, useLanguage());
  return (
    <Row
      {...row}
      title={setlist.name}
      subtitle={useSetlistSummary(setlist)}
      leading={<SetlistCover setlist={setlist} size={56} />}>
      <Text variant="detail" tone="tertiary" numberOfLines={1}>
        {day}
      </Text>
    </Row>
  );
}
