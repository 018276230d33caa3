import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { API_URL, SERVER_ENVIRONMENT } from '../harness/environment.mts';
import { retryUntilSuccess } from './retryUntilSuccess';

/** The development server in a child process that the simulation can kill, on its own database. */
export class SimulatedServer {
  private process: ChildProcess | null = null;

  async start(): Promise<void> {
    this.process = spawn(
      process.execPath,
      ['--import', '@swc-node/register/esm-register', 'dev/main.ts'],
      { cwd: 'server', env: { ...process.env, ...SERVER_ENVIRONMENT }, stdio: 'ignore' },
    );
    await retryUntilSuccess(async () => {
      const { status } = await fetch(`${API_URL}/health`);
      if (status !== 200) {
        throw new Error(`GET /health returned ${status}`);
      }
    });
  }

  async kill(): Promise<void> {
    if (this.process?.kill('SIGKILL')) {
      await once(this.process, 'exit');
    }
  }
}
