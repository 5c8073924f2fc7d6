import { resolve } from 'node:path';
import { format, resolveConfig } from 'prettier';
import { expect, test } from 'vitest';

import { apiReference } from '../../dev/reference/api';

test('docs/api.md is what the schemas give; `npm run docs` updates it', async () => {
  const filepath = resolve('docs/api.md');
  const page = await format(await apiReference(), { ...(await resolveConfig(filepath)), filepath });
  await expect(page).toMatchFileSnapshot(filepath);
});
