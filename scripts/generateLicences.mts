/** Writes the notices of the Licences screen. Each distinct licence text is stored once. */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'src/screens/Licences/licences.generated.json';

/** Dependencies of shipped packages that run only in Node, and their own dependencies, are skipped. */
const BUILD_TOOLS =
  /^(@babel\/(?!runtime$)|@types\/|@expo\/|@jest\/|jest-|babel-|metro|hermes-|@react-native\/(codegen|community-cli-plugin|gradle-plugin)$|(commander|yargs|ws|glob|tinyglobby|semver|react-devtools-core|convert-source-map|form-data|follow-redirects|https-proxy-agent|proxy-from-env)$)/;

const COPYRIGHT_LINE = /^[ \t]*Copyright (\(c\)|©|\d).*$/gim;

interface Manifest {
  license?: string;
  /** The deprecated form of `license`. */
  licenses?: { type: string }[];
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Adds the runtime dependencies of the package in `directory` to `directoriesByName`. */
function collectPackages(directory: string, directoriesByName: Map<string, string>): void {
  for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
    if (!BUILD_TOOLS.test(name) && !directoriesByName.has(name)) {
      const nestedDirectory = path.join(directory, 'node_modules', name);
      const packageDirectory = existsSync(nestedDirectory)
        ? nestedDirectory
        : path.join('node_modules', name);
      directoriesByName.set(name, packageDirectory);
      collectPackages(packageDirectory, directoriesByName);
    }
  }
}

/** Ignores case, punctuation and the title of an MIT licence. */
function getComparisonKey(text: string): string {
  return text.toLowerCase().replace(/^.{0,30}?mit license( \(mit\))?|[^a-z]/g, '');
}

const texts: string[] = [];

/** Adds `text` to `texts` unless an equivalent is there, and returns its index. */
function internText(text: string): number {
  const index = texts.findIndex((other) => getComparisonKey(other) === getComparisonKey(text));
  return index >= 0 ? index : texts.push(text) - 1;
}

function buildNotice(name: string, licence: string, fullText: string) {
  const copyright = (fullText.match(COPYRIGHT_LINE) ?? []).map((line) => line.trim()).join('\n');
  const text = fullText
    .replace(COPYRIGHT_LINE, '')
    .replace(/^\s*[-=]{4,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
  return { name, licence, copyright, textIndex: internText(text) };
}

function buildPackageNotice(name: string, directory: string) {
  const manifest = readManifest(directory);
  const licence = manifest.license ?? manifest.licenses?.[0]?.type;
  if (!licence) {
    throw new Error(`${directory}/package.json has no "license" field.`);
  }
  const filename = readdirSync(directory)
    .sort()
    .find((file) => /^licen[cs]e/i.test(file));
  const text = filename
    ? readFileSync(path.join(directory, filename), 'utf8')
    : `${licence}: https://spdx.org/licenses/${licence}.html`;
  return buildNotice(name, licence, text);
}

const credits = [
  buildNotice('Rubik', 'SIL Open Font License 1.1', readFileSync('assets/fonts/OFL.txt', 'utf8')),
  buildNotice(
    'GeoNames',
    'CC BY 4.0',
    'Town names and positions are adapted from GeoNames (https://www.geonames.org), under https://creativecommons.org/licenses/by/4.0/.',
  ),
  buildNotice(
    'OpenAddresses',
    'Licensed per source',
    'Street addresses come from the sources that OpenAddresses collects: https://openaddresses.io.',
  ),
];
const directoriesByName = new Map<string, string>();
collectPackages('.', directoriesByName);
const packages = [...directoriesByName]
  .sort(([first], [second]) => (first < second ? -1 : 1))
  .map(([name, directory]) => buildPackageNotice(name, directory));

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ credits, packages, texts }, null, 2)}\n`);
