import { execFile, type ChildProcess, type ExecFileOptions } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { addCleanup } from './cleanup.js';

/** Resolves to the standard output. The cleanup waits for `program`, which could otherwise refill a removed directory. */
export async function runProgram(program: string, args: string[], options: ExecFileOptions = {}): Promise<string> {
  const execution = promisify(execFile)(program, args, { ...options, encoding: 'utf8' });
  addCleanup(() => Promise.allSettled([execution]));
  return (await execution).stdout.trim();
}

/** Resolves once `child` has exited. */
export async function stopChildProcess(child: ChildProcess, signal: NodeJS.Signals): Promise<void> {
  if (child.kill(signal)) await once(child, 'exit');
}
