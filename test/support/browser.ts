import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { accountCalls } from '@salterio/core/contracts/accounts';

import type { UserValues } from './people';
import { holdClicksUntilSheetsRise } from './rising-sheets';
import { startTestServer, type TestServer, type TestUser } from './server';

// Chromium's own lines about refused or cut requests, which tests cause on purpose.
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;

/** Collects console errors, uncaught errors and requests to other hosts, which it blocks. */
async function watch(context: BrowserContext, faults: string[]) {
  context.on('page', holdClicksUntilSheetsRise);
  context.on('weberror', (fault) => faults.push(String(fault.error().stack)));
  context.on('console', (line) => {
    if (line.type() === 'error' && !NETWORK_NOISE.test(line.text())) faults.push(line.text());
  });
  await context.route(
    (url) => url.hostname !== '127.0.0.1',
    (route) => {
      faults.push(`A request left for ${route.request().url()}`);
      return route.abort();
    },
  );
}

/** Puts a session in the browser, as an earlier sign-in would have. Open a screen afterwards. */
export async function signInAs(page: Page, { token, call }: TestUser) {
  const account = JSON.stringify({ state: { account: await call(accountCalls.read) }, version: 1 });
  await page.goto('/health');
  await page.evaluate((values) => Object.assign(localStorage, values), {
    'salterio.token': token,
    'salterio.remembered.account': account,
  });
}

type Fixtures = {
  server: TestServer;
  faults: string[];
  /** Creates a user and signs `page` in. */
  signUp: (values?: UserValues) => Promise<TestUser>;
  /** Another browser with storage of its own, signed in when given a user. */
  openDevice: (user?: TestUser, options?: BrowserContextOptions) => Promise<Page>;
};

/** Tests of the production web build, served under /app by the real server. */
export const test = base.extend<Fixtures, { serverFor: (file: string) => Promise<TestServer> }>({
  // Each file gets a new database, so that the number of workers changes no test's data.
  serverFor: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      let current: { file: string; server: TestServer } | undefined;
      await use(async (file) => {
        if (current?.file !== file) {
          await current?.server.stop();
          current = { file, server: await startTestServer({ content: true }) };
        }
        return current.server;
      });
      await current?.server.stop();
    },
    { scope: 'worker' },
  ],
  async server({ serverFor }, use, { file }) {
    await use(await serverFor(file));
  },
  async baseURL({ server }, use) {
    await use(server.url);
    server.clock.reset();
  },
  // eslint-disable-next-line no-empty-pattern -- as above
  async faults({}, use) {
    const faults: string[] = [];
    await use(faults);
    expect(faults).toEqual([]);
  },
  async context({ context, faults }, use) {
    await watch(context, faults);
    await use(context);
  },
  async signUp({ server, page }, use) {
    await use(async (values) => {
      const user = await server.signUp(values);
      await signInAs(page, user);
      return user;
    });
  },
  async openDevice({ browser, faults }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (user, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await watch(context, faults);
      const page = await context.newPage();
      if (user) await signInAs(page, user);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
