import { spawn } from 'node:child_process';
import { once } from 'node:events';

type Options = { env: Record<string, string>; cwd?: string; args?: string[] };

/** The production entry in a process of its own: the built one, unless `args` name another. */
export function spawnServer({ env, cwd, args = ['server/dist/main.js'] }: Options) {
  const child = spawn(process.execPath, args, { cwd, env: { ...env, LOG_LEVEL: 'info' } });
  const exited = once(child, 'close').then(([code]) => code as number | null);
  let output = '';

  const listening = new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        const [, url] = /listening at (http:[^"]+)/.exec(text) ?? [];
        if (url) resolve(url);
      });
    }
    void exited.then(() => reject(new Error(output)));
  });

  return {
    /** Its address, once it answers. Rejects with its output if it ends first. */
    listening,
    output: () => output,
    /** Resolves to its exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
