/** Builds the release bundle of each platform, and checks its modules and its bytecode size. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'out/bundles';
const MAX_BYTECODE_BYTES = 6_000_000;

/** Anything else, such as dev/, test/, server/ or a test file, must stay out of a release. */
const RELEASE_MODULES = /^(?!.*\.test\.tsx?$)(index\.js$|app\.json$|(src|assets|node_modules)\/)/;
/** The modules that Metro generates. */
const VIRTUAL_MODULES = /^(__prelude__|require-)/;

const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function buildBundle(platform: string, bundlePath: string): void {
  const options = {
    platform,
    dev: false,
    // As in the Xcode and Gradle builds, hermesc takes the place of the minifier.
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'assets-dest': path.join(OUTPUT_DIRECTORY, platform),
    'sourcemap-output': `${bundlePath}.map`,
  };
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  execFileSync('npx', ['react-native', 'bundle', ...flags], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function listModules(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources
    .filter((source) => !VIRTUAL_MODULES.test(source))
    .map((source) => path.relative('.', source));
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  // -output-source-map moves the debug information out of the bytecode, as release builds do.
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath];
  execFileSync(HERMESC_PATH, [...flags, bundlePath], { stdio: 'inherit' });
  return statSync(bytecodePath).size;
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  buildBundle(platform, bundlePath);
  const modules = listModules(bundlePath);
  const byteCount = compileBytecode(bundlePath);
  console.log(
    `${platform}: ${modules.length} modules, ${(byteCount / 1e6).toFixed(2)} MB of bytecode`,
  );

  for (const modulePath of modules.filter((candidate) => !RELEASE_MODULES.test(candidate))) {
    reportFailure(`${platform}: the release bundle contains ${modulePath}.`);
  }
  if (byteCount >= MAX_BYTECODE_BYTES) {
    reportFailure(
      `${platform}: the bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}.`,
    );
  }
}
