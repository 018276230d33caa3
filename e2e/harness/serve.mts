/**
 * Runs the preview and the API on a temporary database until SIGINT or SIGTERM. It serves a build
 * of the preview or, with `--watch`, runs Vite's development server.
 */
import concurrently from 'concurrently';
import { build, createServer, preview, type InlineConfig } from 'vite';
import { requireServerPackages } from '../../scripts/requireServerPackages.mts';
import { dropDatabase } from './database.mts';
import { PREVIEW_URL, SERVER_ENVIRONMENT } from './environment.mts';

async function startPreview(): Promise<void> {
  const config: InlineConfig = { configFile: 'dev/preview/vite.config.mts', logLevel: 'error' };
  if (process.argv.includes('--watch')) {
    await (await createServer(config)).listen();
  } else {
    await build(config);
    // Closing a device resets its socket, which the proxy would log as an error.
    await preview({
      ...config,
      logLevel: 'silent',
      preview: { port: Number(process.env.PREVIEW_PORT) },
    });
  }
  // Vite exits on SIGTERM, which would leave the database behind.
  process.removeAllListeners('SIGTERM');
}

requireServerPackages();
Object.assign(process.env, SERVER_ENVIRONMENT);
const apiEnvironment = { ...process.env };

// The preview's port is bound first, so a second run fails before it can drop this run's database.
await startPreview();
await dropDatabase();
console.log(`Serving the end-to-end preview at ${PREVIEW_URL}`);

// concurrently forwards SIGINT and SIGTERM to the whole process tree, which npm's shell does not.
const { result } = concurrently(
  [{ command: 'npm run --silent dev', cwd: 'server', env: apiEnvironment }],
  { raw: true },
);
// The API has already printed its own error.
await result.catch(() => (process.exitCode = 1));
await dropDatabase();
process.exit();
