import { mediaCalls } from '@salterio/core/contracts/media';
import { MEDIA_LINK_MINUTES } from '@salterio/core/rules/media';
import { MINUTE_MS } from '@salterio/core/time';
import { useQuery } from '@tanstack/react-query';

import { callApi } from '@/lib/http';
import { services } from '@/lib/services';

/** An address for a video player, which in a browser cannot send the session's header. */
export function useMediaLink(id: string) {
  return useQuery({
    queryKey: ['media-link', id],
    queryFn: ({ signal }) => callApi(mediaCalls.link, { params: { id } }, { signal }),
    select: ({ url }) => services().serverUrl + url,
    // A new address restarts the video, so one serves for half of its life.
    staleTime: (MEDIA_LINK_MINUTES * MINUTE_MS) / 2,
  });
}
