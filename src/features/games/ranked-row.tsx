import type { BoardRow } from '@salterio/core/contracts/games';

import { Avatar } from '@/components/ui/cover';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { mediaSource } from '@/lib/media-source';

type Props = { row: BoardRow; isMine: boolean; subtitle?: string; onPress?: () => void };

export function RankedRow({ row, isMine, subtitle, onPress }: Props) {
  return (
    <Row
      title={row.displayName}
      subtitle={subtitle}
      current={isMine}
      onPress={onPress}
      leading={
        <>
          <Text variant="heading" tone="secondary" tabular minWidth={22} textAlign="center">
            {row.rank}
          </Text>
          <Avatar name={row.displayName} picture={mediaSource(row.avatarUrl)} size={36} />
        </>
      }
      trailing={
        <Text variant="heading" tabular>
          {row.score}
        </Text>
      }
    />
  );
}
