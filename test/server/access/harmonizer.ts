import { encodeWav } from '@salterio/core/audio/wav';
import { harmonyClips } from '@salterio/server/features/harmonizer/tables';

import type { RouteTable } from '../../support/access';
import { formWith } from '../../support/media';
import { sing } from '../../support/singer';

const ownClip =
  (body?: object) =>
  async ({ server, owner }) => {
    const clip = { ownerId: owner.user.id, title: 'Mi ensayo', voices: [], status: 'done' };
    const [{ id }] = await server.db
      .insert(harmonyClips)
      .values({ ...clip, createdAt: new Date() })
      .returning();
    return { params: { id }, body, secret: clip.title };
  };

export const routes: RouteTable = {
  'POST /ai/harmonize': {
    other: 200,
    arrange: () => ({ body: () => formWith(encodeWav(sing([60, 62]))) }),
  },
  'GET /ai/harmonize': { other: 200, arrange: ownClip() },
  'GET /ai/harmonize/:id': { other: 404, arrange: ownClip() },
  'POST /ai/harmonize/:id/save': { other: 404, arrange: ownClip({ title: 'Mi ensayo' }) },
  'POST /ai/harmonize/:id/key': { other: 404, arrange: ownClip({ key: 'G' }) },
  'DELETE /ai/harmonize/:id': {
    other: 404,
    arrange: async (scene) => ({ params: (await ownClip()(scene)).params }),
  },
};
