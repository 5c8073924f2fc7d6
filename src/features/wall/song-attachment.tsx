import type { PostSong } from '@salterio/core/contracts/wall';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row';
import { Tag } from '@/components/ui/tag';
import { SongCover } from '@/features/songs/song-row';

type Props = { song: PostSong; actions?: ReactNode; onPress: () => void };

export function SongAttachment({ song, ...row }: Props) {
  const { t } = useTranslation();
  return (
    <Row
      {...row}
      title={song.title}
      subtitle={song.artist}
      leading={<SongCover song={song} size={44} />}
      trailing={!row.actions && <Tag label={t('wall.inKey', { key: song.key })} />}
    />
  );
}
