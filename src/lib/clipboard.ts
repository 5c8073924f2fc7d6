import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';

import { toast } from './toast';

export async function copyText(text: string): Promise<void> {
  toast.show(t((await setStringAsync(text)) ? 'common.copied' : 'common.errors.unknown'));
}
