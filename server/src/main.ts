import closeWithGrace from 'close-with-grace';

import { startServer } from './app';
import { readConfig } from './config';
import { FEATURES } from './features';
import { realServices } from './services';
import { runEntry } from './setup-error';

await runEntry(async () => {
  const config = readConfig(process.env);
  const { context, stop } = await startServer(config, realServices(config), FEATURES);
  closeWithGrace({ delay: 20_000, logger: context.log }, async ({ err }) => {
    if (err) context.log.error({ err }, 'Stopping after an unexpected error');
    await stop();
  });
});
