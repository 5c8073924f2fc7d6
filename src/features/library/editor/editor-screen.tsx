import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { ErrorState } from '@/components/ui/states';

import { SongEditor } from './song-editor';
import { loadEditing, type Editing, type EditorParams } from './source';

export function EditorScreen() {
  const { id, key, entry } = useLocalSearchParams<EditorParams>();
  // Read once: neither a sync nor a sign-in may replace the song under someone who is typing.
  const [opened, setOpened] = useState<Editing>();
  const { data, error, refetch } = useQuery({
    queryKey: ['song-editor', id, key, entry],
    queryFn: () => loadEditing({ id, key, entry }),
    enabled: !opened,
    gcTime: 0,
  });
  if (data && !opened) setOpened(data);

  if (opened) return <SongEditor opened={opened} slot={entry ? null : (id ?? 'new')} />;
  return (
    <Screen title="">
      {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
    </Screen>
  );
}
