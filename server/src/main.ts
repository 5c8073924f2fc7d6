import closeWithGrace from 'close-with-grace';

import { startServer } from './app';
import { readConfig } from './config';
import { FEATURES } from './features';
import { createLog } from './log';
import { realServices } from './services';
import { runEntry } from './setup-error';

await runEntry(async () => {
  const config = readConfig(process.env);
  const log = createLog(config);
  const starting = startServer(config, realServices(config), FEATURES);
  closeWithGrace({ delay: 20_000, logger: log }, async ({ err }) => {
    if (err) log.error({ err }, 'Stopping after an unexpected error');
    await (await starting).stop();
  });
  await starting;
});
