import type { SetlistItem } from '@salterio/core/contracts/setlists';
import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useStoredSong } from '@/features/library/song-store';

type Props = {
  item: SetlistItem;
  index: number;
  current?: boolean;
  actions?: ReactNode;
  onPress: () => void;
};

export function ItemRow({ item, index, ...row }: Props) {
  const { t } = useTranslation();
  const artist = useStoredSong(item.songId)?.artist;
  const { capo, sectionOrder, note } = item;
  const choices = [capo > 0 && t('setlists.item.capoAt', { capo }), sectionOrder.join(' ')];
  return (
    <Row
      {...row}
      title={item.title}
      subtitle={choices.filter(Boolean).join(' · ') || artist}
      trailing={<Tag label={item.key} />}
      leading={
        <Text
          variant="row"
          tabular
          tone={row.current ? 'accent' : 'tertiary'}
          minWidth={24}
          paddingVertical={12}
          textAlign="center">
          {index + 1}
        </Text>
      }>
      {note ? (
        <XStack alignItems="center" gap={5}>
          <Icon name="chatbox-ellipses" size={12} tone="paid" />
          <Text variant="detail" tone="paid" flex={1} numberOfLines={1}>
            {note}
          </Text>
        </XStack>
      ) : null}
    </Row>
  );
}
