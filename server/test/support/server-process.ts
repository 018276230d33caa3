import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Environment } from '../../src/config/config.js';

export const SOURCE_ARGUMENTS = ['--import', '@swc-node/register/esm-register', 'src/main.ts'];

export interface ServerProcess {
  child: ChildProcess;
  baseUrl: string;
  /** Sends SIGTERM and waits for the exit. */
  stop(): Promise<void>;
}

/** Runs the production entry in a process of its own, on a free loopback port. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: Environment,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...environment, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'log' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const stop = async () => {
    child.kill('SIGTERM');
    await exit;
  };
  const lines = createInterface(child.stdout);
  for await (const line of lines) {
    const baseUrl = /Listening at (http:[^"]+)/.exec(line)?.[1];
    if (!baseUrl) continue;
    lines.close();
    child.stdout.resume();
    return { child, baseUrl, stop };
  }
  throw new Error('The server process exited before it listened.');
}
