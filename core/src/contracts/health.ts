import { okSchema } from './common';
import { endpoint } from './endpoint';

export const healthCall = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Check that the server and its database answer',
  access: 'public',
  response: okSchema,
});
