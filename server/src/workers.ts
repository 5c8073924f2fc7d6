import { fork } from 'node:child_process';
import { setPriority, getPriority } from 'node:os';
import { extname } from 'node:path';

type Message<Result> = { progress: number } | { result: Result };

type Limits = { timeoutMs: number; onProgress?: (share: number) => void };

// A worker lies beside this file, both as source and as a bundle, and only source needs a loader.
const EXTENSION = extname(import.meta.url);
const NODE_FLAGS = ['--max-old-space-size=192', ...(EXTENSION === '.ts' ? ['--import=tsx'] : [])];
const NICENESS = 5;
/** systemd and a terminal send these to a server's workers too, whose work it still waits for. */
const STOP_SIGNALS = ['SIGTERM', 'SIGINT'];

/** The worker was killed, as it is for taking too much time or memory. */
export class WorkerOverrun extends Error {}

/**
 * Runs `<name>-worker` in a process of its own, so that heavy work on a stranger's file can neither
 * hold up the server nor take it down. Rejects if the worker dies or overruns.
 */
export function runWorker<Task, Result>(
  name: string,
  task: Task,
  { timeoutMs, onProgress }: Limits,
): Promise<Result> {
  const script = new URL(`./${name}-worker${EXTENSION}`, import.meta.url);
  return new Promise((resolve, reject) => {
    fork(script, [JSON.stringify(task)], {
      execArgv: NODE_FLAGS,
      // It needs none of the server's secrets.
      env: { NODE_ENV: process.env.NODE_ENV },
      timeout: timeoutMs,
      killSignal: 'SIGKILL',
    })
      .on('message', (message: Message<Result>) =>
        'result' in message ? resolve(message.result) : onProgress?.(message.progress),
      )
      .on('error', reject)
      .on('close', (code, signal) => {
        const message = `Worker ${name} ended: ${signal ?? code}`;
        const overran = signal && !STOP_SIGNALS.includes(signal);
        reject(overran ? new WorkerOverrun(message) : new Error(message));
      });
  });
}

/** The worker's side of `runWorker`. */
export async function serveWorker<Task, Result>(
  work: (task: Task, onProgress: (share: number) => void) => Promise<Result>,
): Promise<void> {
  setPriority(Math.max(NICENESS, getPriority()));
  for (const signal of STOP_SIGNALS) process.on(signal, () => {});
  const send = (message: Message<Result>) => process.send?.(message);
  send({ result: await work(JSON.parse(process.argv[2]), (progress) => send({ progress })) });
}
