export const setlistRoute = (id: string) =>
  ({ pathname: '/setlist/[id]', params: { id } }) as const;

export const stageRoute = (id: string) => ({ pathname: '/live/[id]', params: { id } }) as const;

export const castRoute = (setlistId: string) =>
  ({ pathname: '/cast', params: { setlistId } }) as const;
