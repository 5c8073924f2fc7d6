import { OPEN_TO_ALL, type RouteTable } from '../../support/access';

const arrange = () => ({
  params: { version: 'web', book: 'Jude', chapter: 1 },
  query: { q: 'joy' },
});

export const routes: RouteTable = {
  'GET /bible': OPEN_TO_ALL,
  'GET /bible/:version/search': { ...OPEN_TO_ALL, arrange },
  'GET /bible/:version/:book': { ...OPEN_TO_ALL, arrange },
  'GET /bible/:version/:book/:chapter': { ...OPEN_TO_ALL, arrange },
};

export const lastingTables = { bible_versions: 'The Bibles that the operator imported' };
