import { useQuery } from '@tanstack/react-query';

import { songsApi } from './songs-api';

export const useSong = (id: string) =>
  useQuery({ queryKey: ['songs', 'one', id], queryFn: () => songsApi.read(id) });
