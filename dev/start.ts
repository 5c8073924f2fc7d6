import { runEntry } from '@salterio/server/setup-error';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';

import { startDevServer } from './server';
import { createTestLogins } from './test-logins';

function startBundler(port: number, serverPort: number, onNetwork: boolean) {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  const reach = onNetwork ? '--lan' : '--localhost';
  return spawn(process.execPath, [expo, 'start', 'dev', '--dev-client', reach, `--port=${port}`], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      // Metro cannot serve a lazy chunk from outside its project, and the app lies outside dev/.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_PUBLIC_SERVER_PORT: String(serverPort),
    },
  });
}

await runEntry(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  const appPort = Number(process.env.APP_PORT ?? 8081);
  const server = await startDevServer(appPort, lan);
  const logins = await createTestLogins(server.context.db);
  console.log(
    [
      `\nSalterio  http://localhost:${appPort}`,
      `Server    http://localhost:${server.port}`,
      '\nTest logins (sign-in codes are printed here):',
      ...logins.map((login) => `  ${login}`),
      '',
    ].join('\n'),
  );

  const bundler = startBundler(appPort, server.port, lan);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => bundler.kill());
  const [exitCode] = await once(bundler, 'exit');
  await server.stop();
  process.exit(exitCode ?? 0);
});
