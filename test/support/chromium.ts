import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launch options for the installed Chromium: the one CHROMIUM names, or the one on PATH. */
export function chromiumWith(args: string[] = []) {
  const executablePath =
    process.env.CHROMIUM ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM to its executable');
  return { executablePath, args: ['--disable-quic', ...args] };
}
