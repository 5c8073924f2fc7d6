import { setUpTranslations } from '@/lib/i18n/setup';
import { provideServices, type AppServices } from '@/lib/services';
import { sessionActions } from '@/lib/session';
import { loadRemembered } from '@/lib/storage/remembered';

/** Reads what the first screen needs from the device. It never waits for the network. */
export async function prepareApp(services: AppServices): Promise<void> {
  provideServices(services);
  // Storage that cannot be read must not keep a musician from the catalog.
  await loadRemembered().then(sessionActions.load).catch(console.error);
  await setUpTranslations();
}
