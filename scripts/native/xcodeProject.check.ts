import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { test } from 'node:test';
import { findCaptures, listFiles, readText } from './sourceFiles';
import { readPropertyList, readXcodeTargets } from './xcodeTargets';

const BUILD_FILE_PATTERN = /^.*?\.(swift|mm|xcassets|xcstrings|xcprivacy|storyboard)\b/;
const targets = readXcodeTargets();

/** Lists the sources and resources in `directory`, counting an asset catalog as one file. */
function listBuildFiles(directory: string): string[] {
  const paths = listFiles(directory).flatMap((path) => BUILD_FILE_PATTERN.exec(path)?.[0] ?? []);
  return [...new Set(paths)].sort();
}

test('the app embeds and depends on both extensions', () => {
  const app = targets.find(({ name }) => name === 'Tendril');

  assert.deepEqual(app?.embeddedProducts, ['TendrilWidgets.appex', 'TendrilShare.appex']);
  assert.deepEqual(app?.dependencyNames, ['TendrilWidgets', 'TendrilShare']);
});

test('every file in ios/Shared belongs to a target', () => {
  const members = targets.flatMap((target) => [...target.sourcePaths, ...target.resourcePaths]);

  assert.deepEqual(
    listBuildFiles('ios/Shared').filter((path) => !members.includes(path)),
    [],
  );
});

test('the asset catalog holds the current plant artwork (npm run generate:artwork)', () => {
  for (const filename of readdirSync('assets/plants')) {
    const imageSet = `ios/Shared/Plants.xcassets/${basename(filename, '.svg')}.imageset`;
    assert.equal(readText(`${imageSet}/${filename}`), readText(`assets/plants/${filename}`));
  }
});

test('every colour that Theme.swift names exists', () => {
  const colorNames = findCaptures(readText('ios/Shared/Theme.swift'), /Color\("(\w+)"\)/g);

  assert.deepEqual(
    colorNames.filter((name) => !existsSync(`ios/Shared/Theme.xcassets/${name}.colorset`)),
    [],
  );
});

test('every icon that Theme.swift names exists', () => {
  const iconNames = findCaptures(readText('ios/Shared/Theme.swift'), /Image\("([\w-]+)"\)/g);

  assert.deepEqual(
    iconNames.filter((name) => !existsSync(`ios/Shared/Theme.xcassets/${name}.imageset`)),
    [],
  );
});

test('the app declares its scene delegate, which the iOS 27 SDK requires at launch', () => {
  const sceneManifest = readPropertyList('ios/Tendril/Info.plist').UIApplicationSceneManifest;

  assert.match(JSON.stringify(sceneManifest), /"\$\(PRODUCT_MODULE_NAME\)\.SceneDelegate"/);
  assert.match(
    readText('ios/Tendril/SceneDelegate.swift'),
    /class SceneDelegate: UIResponder, UIWindowSceneDelegate/,
  );
});

for (const { name, sourcePaths, resourcePaths, buildSettings } of targets) {
  const members = [...sourcePaths, ...resourcePaths];

  test(`${name} builds the files of its directory, and no other target's`, () => {
    const ownMembers = members.filter((path) => !/^(ios\/Shared|assets)\//.test(path));

    assert.deepEqual(ownMembers.sort(), listBuildFiles(`ios/${name}`));
  });

  test(`${name} refers only to files that exist`, () => {
    assert.deepEqual(
      members.filter((path) => !existsSync(path)),
      [],
    );
  });

  test(`${name} compiles each shared file whose types it uses`, () => {
    const source = sourcePaths
      .map(readText)
      .join('\n')
      .replaceAll(/\/\/.*/g, '');
    const missingPaths = listFiles('ios/Shared', '.swift').filter(
      (path) =>
        !sourcePaths.includes(path) &&
        findCaptures(readText(path), /^(?:struct|enum) (\w+)/gm).some((typeName) =>
          new RegExp(`\\b${typeName}\\b`).test(source),
        ),
    );

    assert.deepEqual(missingPaths, []);
  });

  test(`${name} registers exactly the fonts that it bundles`, () => {
    const fonts = resourcePaths.filter((path) => path.endsWith('.ttf'));

    assert.deepEqual(
      readPropertyList(`ios/${name}/Info.plist`).UIAppFonts,
      fonts.map((path) => basename(path)),
    );
  });

  test(`${name} bundles each font that its sources name`, () => {
    const source = sourcePaths.map(readText).join('\n');
    const fontPaths = findCaptures(source, /Font\.custom\("([\w-]+)"/g).map(
      (fontName) => `assets/fonts/${fontName}.ttf`,
    );

    assert.deepEqual(
      fontPaths.filter((path) => !resourcePaths.includes(path)),
      [],
    );
  });

  test(`${name} is in the App Group in every configuration`, () => {
    for (const settings of buildSettings) {
      const entitlements = readPropertyList(`ios/${settings.CODE_SIGN_ENTITLEMENTS}`);
      const info = readPropertyList(`ios/${settings.INFOPLIST_FILE}`);

      assert.deepEqual(entitlements['com.apple.security.application-groups'], [
        '$(APP_GROUP_IDENTIFIER)',
      ]);
      assert.equal(info.AppGroupIdentifier, '$(APP_GROUP_IDENTIFIER)');
    }
  });
}
