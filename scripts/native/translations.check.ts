import assert from 'node:assert/strict';
import { dirname } from 'node:path';
import { test } from 'node:test';
import { LANGUAGES } from '../../src/domain/languages';
import { findCaptures, listFiles, readText } from './sourceFiles';
import { readPropertyList } from './xcodeTargets';

type CatalogStrings = Record<string, { localizations: Record<string, unknown> }>;

const ANDROID_RESOURCES = 'android/app/src/main/res';
const expectedLanguages = [...LANGUAGES].sort();

function readCatalog(path: string): CatalogStrings {
  return JSON.parse(readText(path)).strings;
}

function readAndroidStringNames(directory: string): string[] {
  const xml = readText(`${ANDROID_RESOURCES}/${directory}/strings.xml`);
  return findCaptures(xml, /<string name="(\w+)">/g);
}

test('every iOS string is in all languages', () => {
  for (const path of listFiles('ios', '.xcstrings')) {
    for (const [key, { localizations }] of Object.entries(readCatalog(path))) {
      assert.deepEqual(Object.keys(localizations).sort(), expectedLanguages, `${path}: ${key}`);
    }
  }
});

test("each target's catalog holds exactly the keys that its Swift files use", () => {
  for (const path of listFiles('ios', 'Localizable.xcstrings')) {
    const source = listFiles(dirname(path), '.swift').map(readText).join('\n');
    const usedKeys = findCaptures(source, /"((?:keyCommand|share|widget)\.\w+)"/g);

    assert.deepEqual(Object.keys(readCatalog(path)).sort(), [...new Set(usedKeys)].sort());
  }
});

test('every iOS usage description is translated', () => {
  const infoKeys = Object.keys(readPropertyList('ios/Tendril/Info.plist'));

  assert.deepEqual(
    Object.keys(readCatalog('ios/Tendril/InfoPlist.xcstrings')).sort(),
    infoKeys.filter((key) => key.endsWith('UsageDescription')).sort(),
  );
});

test('both platforms declare all languages', () => {
  const localeConfig = readText(`${ANDROID_RESOURCES}/xml/locale_config.xml`);

  assert.deepEqual(findCaptures(localeConfig, /android:name="(\w+)"/g), LANGUAGES);
  for (const path of listFiles('ios', 'Info.plist')) {
    assert.deepEqual(readPropertyList(path).CFBundleLocalizations, LANGUAGES, path);
  }
});

test('every Android string is in all languages', () => {
  for (const language of LANGUAGES.filter((code) => code !== 'en')) {
    // Android's resource qualifier for Hebrew is the former ISO 639 code.
    const directory = `values-${language === 'he' ? 'iw' : language}`;

    assert.deepEqual(readAndroidStringNames(directory), readAndroidStringNames('values'));
  }
});
