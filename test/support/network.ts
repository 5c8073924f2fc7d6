import type { Page, Route } from '@playwright/test';

/** Holds the request that `act` causes. The returned function lets it go, and awaits its answer. */
export async function holdNext(page: Page, url: string | RegExp, act: () => Promise<unknown>) {
  const route = await new Promise<Route>((resolve, reject) => {
    page.route(url, resolve, { times: 1 }).then(act).catch(reject);
  });
  return async () => {
    await route.continue();
    await (await route.request().response())?.finished();
  };
}

/** The server carries the next such request out, and the page never hears of it. */
export function loseNextAnswer(page: Page, url: string | RegExp, method = 'POST') {
  let lost = false;
  return page.route(url, async (route) => {
    if (lost || route.request().method() !== method) return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}

/** The page stays online, and its changes stay queued. */
export const failSync = (page: Page) =>
  page.route('**/sync', (route) =>
    route.fulfill({ status: 503, json: { code: 'server-error', message: '' } }),
  );
