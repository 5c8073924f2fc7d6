import { z } from 'zod';

import { accountSchema } from './accounts';
import { userText } from './common';
import { endpoint } from './endpoint';
import { JOIN_CODE_LENGTH } from '../rules/churches';

/** People type a code in lower case, and in groups. */
export const joinCodeSchema = userText(4 * JOIN_CODE_LENGTH)
  .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
  .min(1);

export const churchCalls = {
  join: endpoint({
    method: 'PUT',
    path: '/me/church',
    summary: 'Join the church that has this code, leaving any other',
    body: z.strictObject({ code: joinCodeSchema }),
    response: accountSchema,
  }),
  leave: endpoint({
    method: 'DELETE',
    path: '/me/church',
    summary: "Leave the user's church",
    response: accountSchema,
  }),
};
