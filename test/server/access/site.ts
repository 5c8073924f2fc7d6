import { OPEN_TO_ALL, type RouteTable } from '../../support/access';

const REDIRECT = { signedOut: 302, other: 302, owner: 302 };

export const routes: RouteTable = {
  'GET /health': OPEN_TO_ALL,
  'GET /': REDIRECT,
  'GET /app': REDIRECT,
  // A missing file answers alike whether or not the web app has been built.
  'GET /app/*': {
    arrange: () => ({ params: { '*': 'assets/missing.png' } }),
    signedOut: 404,
    other: 404,
    owner: 404,
  },
};

export const lastingTables = {
  rate_limits: 'Counters under keyed hashes, swept once expired',
  socket_io_attachments: 'Events on their way between processes, swept within a minute',
};
