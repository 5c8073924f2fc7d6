import { startServer } from '@salterio/server/app';
import { readConfig } from '@salterio/server/config';
import type { Feature } from '@salterio/server/context';
import { chosenDatabaseUrl, createDatabaseIfMissing } from '@salterio/server/db/create';
import { FEATURES } from '@salterio/server/features';
import { realServices } from '@salterio/server/services';
import { resolve } from 'node:path';

import { sampleDrafter } from './stand-ins/drafter';
import { printingMailer } from './stand-ins/mailer';
import { fakeBillingFeature } from '../test/fakes/billing-feature';

/** Sends links to the web app on to the bundler, which serves it during development. */
const webAppAt = (port: number): Feature => ({
  routes({ fastify }) {
    fastify.addHook('onRequest', async ({ url, hostname }, reply) => {
      if (url.startsWith('/app/'))
        return reply.redirect(`http://${hostname}:${port}${url.slice(4)}`);
    });
  },
});

export async function startDevServer(appPort: number, onNetwork: boolean) {
  const DATABASE_URL = chosenDatabaseUrl();
  const config = readConfig({
    HOST: onNetwork ? '0.0.0.0' : 'localhost',
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? 3000}`,
    SMTP_URL: 'smtp://mail.invalid',
    SECRET: 'a secret for development, known to everyone',
    MEDIA_DIR: resolve('.data/media'),
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL,
  });
  await createDatabaseIfMissing(DATABASE_URL);
  const services = {
    ...realServices(config),
    mailer: printingMailer,
    ...(!config.OUTLINE_MODEL_URL && { drafter: sampleDrafter }),
  };
  return startServer(config, services, [...FEATURES, fakeBillingFeature, webAppAt(appPort)]);
}
