import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import getPort from 'get-port';

import type { FakeQpay } from '../fakes/qpay';
import { getStandInEnvironment } from '../server/devServer';
import { waitUntil } from './waitUntil';

const SERVER_DIRECTORY = path.join(
  import.meta.dirname,
  '../../packages/server',
);
// Parallel test workers must not overwrite a bundle that another is loading.
const BUNDLE_DIRECTORY = `dist/worker-${process.env.VITEST_POOL_ID ?? 0}`;
const START_TIMEOUT_MS = 120_000;
const runCommand = promisify(execFile);

export interface ServerProcessOptions {
  databaseUrl: string;
  qpay: FakeQpay;
  environment?: NodeJS.ProcessEnv;
  /** Pins the process to these CPUs with taskset, for example `'0'`. */
  cpuList?: string;
  /** Receives the JSON log; it is discarded by default. */
  onLog?(chunk: string): void;
}

export interface ServerProcess {
  baseUrl: string;
  process: ChildProcess;
  startDurationMs: number;
  getResidentMegabytes(): Promise<number>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

let serverBuild: Promise<unknown> | undefined;

/** Builds the production server and runs it as a child process on loopback, with an empty website. */
export async function startServerProcess(
  options: ServerProcessOptions,
): Promise<ServerProcess> {
  await (serverBuild ??= runCommand(
    'npm',
    ['run', 'build', '--', BUNDLE_DIRECTORY],
    {
      cwd: SERVER_DIRECTORY,
    },
  ));
  const directory = await mkdtemp(path.join(tmpdir(), 'avdar-server-'));
  await mkdir(path.join(directory, 'website/assets'), { recursive: true });
  await writeFile(path.join(directory, 'website/index.html'), '<!--head-->');

  const port =
    options.environment?.PORT ?? String(await getPort({ host: '127.0.0.1' }));
  const baseUrl = `http://127.0.0.1:${port}`;
  const nodeArguments = [
    path.join(SERVER_DIRECTORY, BUNDLE_DIRECTORY, 'main.js'),
  ];
  const [command, commandArguments] = options.cpuList
    ? ['taskset', ['-c', options.cpuList, process.execPath, ...nodeArguments]]
    : [process.execPath, nodeArguments];
  const startTime = performance.now();
  const child = spawn(command, commandArguments, {
    cwd: directory,
    stdio: ['ignore', options.onLog ? 'pipe' : 'ignore', 'pipe'],
    env: {
      PATH: process.env.PATH,
      ...getStandInEnvironment(options.qpay),
      DATABASE_URL: options.databaseUrl,
      HOST: '127.0.0.1',
      PORT: port,
      PUBLIC_URL: baseUrl,
      MEDIA_DIRECTORY: 'media',
      WEBSITE_DIRECTORY: 'website',
      RATE_LIMIT_PER_MINUTE: '100000000',
      ...options.environment,
    },
  });
  child.stdout?.setEncoding('utf8').on('data', chunk => options.onLog?.(chunk));
  let errorOutput = '';
  child.stderr?.on('data', chunk => (errorOutput += chunk));
  const exit = once(child, 'close');
  const killChild = (): boolean => child.kill('SIGKILL');
  process.once('exit', killChild);

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    child.kill(signal);
    await exit;
    process.off('exit', killChild);
    await rm(directory, { recursive: true, force: true });
  }

  try {
    await waitUntil(
      `the server on port ${port} is ready`,
      async () => {
        if (child.exitCode === null && child.signalCode === null)
          return (await fetch(`${baseUrl}/api/health`).catch(() => null))?.ok;
        await exit;
        throw new Error(
          `server exited with code ${child.exitCode}: ${errorOutput.trim()}`,
        );
      },
      { timeoutMs: START_TIMEOUT_MS },
    );
  } catch (error) {
    await stop('SIGKILL');
    throw error;
  }
  child.stderr?.on('data', chunk => process.stderr.write(chunk));

  return {
    baseUrl,
    process: child,
    startDurationMs: performance.now() - startTime,
    async getResidentMegabytes() {
      const { stdout } = await runCommand('ps', [
        '-o',
        'rss=',
        '-p',
        String(child.pid),
      ]);
      return Number(stdout) / 1024;
    },
    stop,
  };
}
