import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { safeFileName } from './file-name';

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

export async function shareFile(name: string, content: string | Uint8Array, mimeType: string) {
  const file = new File(Paths.cache, safeFileName(name));
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

/** `html` must have users' text escaped. */
export async function sharePdf(name: string, html: string): Promise<void> {
  const margins = { top: 36, right: 36, bottom: 36, left: 36 };
  const file = new File((await printToFileAsync({ html, margins })).uri);
  await file.move(new File(Paths.cache, safeFileName(name)), { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
