import type { setlists as spanish } from '../es/setlists';

export const setlists: typeof spanish = {};
