// Runs codegen and autolinking, and compares their output with the native modules.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { after, before, test } from 'node:test';
import { findCaptures, listFiles, readText } from './sourceFiles';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: { ios: object | null; android: object | null } }>;
}

const { dependencies, codegenConfig } = JSON.parse(readText('package.json'));
const outputDirectory = mkdtempSync(join(tmpdir(), 'tendril-codegen-'));

function runReactNative(...args: string[]): string {
  return execFileSync('npx', ['react-native', ...args], { encoding: 'utf8' });
}

function readGeneratedFile(filename: string): string {
  const paths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  const path = paths.find((candidate) => candidate.endsWith(filename));
  assert.ok(path, `Codegen did not generate ${filename}`);
  return readText(join(outputDirectory, path));
}

function readImplementation(directory: string, suffix: string, declaration: RegExp): string {
  const source = listFiles(directory, suffix)
    .map(readText)
    .find((text) => declaration.test(text));
  assert.ok(source, `No ${suffix} file in ${directory} matches ${declaration}`);
  return source;
}

/** Returns the signatures of the Objective-C methods that settle a promise, without whitespace. */
function listPromiseMethods(source: string): string[] {
  return findCaptures(source, /^- \(void\)([^;{]*RCTPromiseRejectBlock\)reject)/gm)
    .map((signature) => signature.replaceAll(/\s/g, ''))
    .sort();
}

before(() => {
  runReactNative('codegen', '--platform=all', '--source=app', `--outputPath=${outputDirectory}`);
});
after(() => rmSync(outputDirectory, { recursive: true }));

for (const specPath of listFiles('src/specs', '.ts')) {
  const specName = `${basename(specPath, '.ts')}Spec`;

  test(`iOS implements and registers ${specName}`, () => {
    const header = readGeneratedFile('ios/ReactCodegen/TendrilSpecs/TendrilSpecs.h');
    const [protocol] = findCaptures(header, new RegExp(`@protocol ${specName} (.*?)@end`, 'gs'));
    const source = readImplementation('ios', '.mm', new RegExp(`: ${specName}Base <${specName}`));
    const [moduleName = ''] = findCaptures(readText(specPath), /<Spec>\('(\w+)'\)/g);
    const [className] = findCaptures(source, /@implementation (\w+)/g);

    assert.ok(protocol, `Codegen did not generate the protocol ${specName}`);
    assert.deepEqual(listPromiseMethods(source), listPromiseMethods(protocol));
    assert.equal(codegenConfig.ios.modulesProvider[moduleName], className);
  });

  if (specName.endsWith('IOSSpec')) continue;

  test(`Android implements and registers ${specName}`, () => {
    const source = readImplementation('android', '.kt', new RegExp(`:\\s+${specName}\\(`));
    const expectedMethods = findCaptures(
      readGeneratedFile(`${specName}.java`),
      /abstract void (\w+\(.*\));/g,
    ).map((signature) => signature.replaceAll(/(\w+) (\w+)/g, '$2: $1'));

    assert.deepEqual(findCaptures(source, /override fun (\w+\(.*: Promise\))/g), expectedMethods);
    assert.match(
      readText('android/app/src/main/java/app/tendril/TendrilPackage.kt'),
      new RegExp(`${specName}\\.NAME to`),
    );
  });
}

test('every dependency with a podspec is autolinked on both platforms', () => {
  const config: AutolinkingConfig = JSON.parse(runReactNative('config'));
  const unlinkedPackages = Object.keys(dependencies)
    .filter((name) => name !== 'react-native')
    .filter((name) => readdirSync(`node_modules/${name}`).some((file) => file.endsWith('.podspec')))
    .filter((name) => {
      const platforms = config.dependencies[name]?.platforms;
      return !platforms?.ios || !platforms.android;
    });

  assert.deepEqual(unlinkedPackages, []);
});
