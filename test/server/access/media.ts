import type { RouteTable } from '../../support/access';
import { formWith, samplePhoto, uploadFile } from '../../support/media';

const ownPhoto = async ({ owner }) => ({
  params: { id: (await uploadFile(owner, await samplePhoto())).id },
});

export const routes: RouteTable = {
  'POST /media': {
    other: 200,
    arrange: () => ({ body: async () => formWith(await samplePhoto()) }),
  },
  'GET /media/:id': { other: 404, arrange: ownPhoto },
  'GET /media/:id/link': { other: 404, arrange: ownPhoto },
};
