import { spawn, type ChildProcess } from 'node:child_process';
import { copyFile, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { pull } from 'es-toolkit';
import { readListeningUrl } from '../../bench/support/server-process.js';
import type { Environment } from '../../src/infrastructure/config/config.js';
import { runProgram, stopChildProcess } from './child-processes.js';
import { addCleanup } from './cleanup.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

interface GroupMember {
  child: ChildProcess;
  url?: string;
  /** The ID under which its current job pool locks jobs. */
  poolId?: string;
}

export interface ServerGroup {
  /** The listening processes, oldest first. */
  members: GroupMember[];
  /** The standard output and error of every process so far. */
  logLines: string[];
  /** The exit code or signal of each process that the test did not kill. */
  unexpectedExits: string[];
  startMember(environment: Environment): Promise<void>;
  killMember(member: GroupMember): Promise<void>;
  /** Selects the processes in turn, as a load balancer does. */
  getNextUrl(): string;
}

/** Leaves dist/ alone, since a running server may use it. */
async function buildServer(outputDirectory: string): Promise<void> {
  const buildArguments = ['run', 'build', '--', '--noCheck', '--outDir', join(outputDirectory, 'dist')];
  await runProgram('npm', buildArguments, { cwd: SERVER_DIRECTORY });
  await copyFile(join(SERVER_DIRECTORY, 'package.json'), join(outputDirectory, 'package.json'));
  await symlink(join(SERVER_DIRECTORY, 'node_modules'), join(outputDirectory, 'node_modules'));
}

/** Compiles the production entry into `directory`, and returns a group without processes. */
export async function createServerGroup(directory: string): Promise<ServerGroup> {
  await buildServer(directory);
  const members: GroupMember[] = [];
  const logLines: string[] = [];
  const unexpectedExits: string[] = [];
  let requestCount = 0;

  async function startMember(environment: Environment): Promise<void> {
    const child = spawn(process.execPath, ['dist/main.js'], { cwd: directory, env: { ...environment, PORT: '0' } });
    addCleanup(() => stopChildProcess(child, 'SIGKILL'));
    const member: GroupMember = { child };
    child.once('exit', (exitCode, signal) => {
      pull(members, [member]);
      if (!child.killed) unexpectedExits.push(`process ${child.pid} exited with ${exitCode ?? signal}`);
    });
    for (const output of [child.stdout, child.stderr]) {
      createInterface(output).on('line', (line) => {
        logLines.push(line);
        if (line.includes('job pool started')) member.poolId = (JSON.parse(line) as { poolId: string }).poolId;
      });
    }
    member.url = await readListeningUrl(child.stdout);
    child.stdout.resume();
    members.push(member);
  }

  return {
    members,
    logLines,
    unexpectedExits,
    startMember,
    killMember: ({ child }) => stopChildProcess(child, 'SIGKILL'),
    getNextUrl() {
      const url = members[requestCount++ % members.length]?.url;
      if (!url) throw new Error('no server process is listening');
      return url;
    },
  };
}
