import type { invites as spanish } from '../es/invites';

export const invites: typeof spanish = {};
