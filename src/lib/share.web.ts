import { copyText } from './clipboard';
import { safeFileName } from './file-name';

export const shareText = copyText;

export async function shareFile(name: string, content: string | Uint8Array, type: string) {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type }));
  Object.assign(document.createElement('a'), { href, download: safeFileName(name) }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** The print dialog is a browser's way to a PDF. */
export async function sharePdf(name: string, html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { title: name, srcdoc: html });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  document.getElementById('printed')?.remove();
  frame.id = 'printed';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
