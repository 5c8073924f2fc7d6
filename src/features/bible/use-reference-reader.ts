import { loadReferenceReader } from '@salterio/core/bible/references';
import { useQuery } from '@tanstack/react-query';

/** Loads the reference parser as a screen opens, while a browser may still be online. */
export const useReferenceReader = () =>
  useQuery({ queryKey: ['bible', 'reader'], queryFn: loadReferenceReader, staleTime: Infinity })
    .data;
