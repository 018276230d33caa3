import assert from 'node:assert/strict';
import { test } from 'node:test';
import { XMLValidator } from 'fast-xml-parser';
import type { Node } from 'web-tree-sitter';
import { listFiles, parseSource, readText } from './sourceFiles';

const XML_PATH_PATTERN = /\.(xml|plist|entitlements|xcprivacy|storyboard|xcscheme)$/;

function findSyntaxErrors(node: Node): string[] {
  if (node.isError || node.isMissing) return [`line ${node.startPosition.row + 1}: ${node.text}`];
  return node.hasError ? node.children.flatMap(findSyntaxErrors) : [];
}

for (const [grammar, directory, suffix] of [
  ['swift', 'ios', '.swift'],
  ['kotlin', 'android', '.kt'],
  ['ruby', 'ios', 'Podfile'],
] as const) {
  test(`every ${grammar} file parses`, async () => {
    for (const path of listFiles(directory, suffix)) {
      const root = await parseSource(path, grammar);
      assert.ok(!root.hasError, `${path}: ${findSyntaxErrors(root).join('\n')}`);
    }
  });
}

test('every XML file is well-formed', () => {
  const paths = [...listFiles('ios'), ...listFiles('android')];
  for (const path of paths.filter((candidate) => XML_PATH_PATTERN.test(candidate))) {
    const result = XMLValidator.validate(readText(path));
    assert.ok(result === true, `${path}: ${JSON.stringify(result)}`);
  }
});

test("every Kotlin file is in its package's directory", () => {
  for (const path of listFiles('android', '.kt')) {
    const packageName = /^package (\S+)/.exec(readText(path))?.[1] ?? '';
    const expectedDirectory = `android/app/src/main/java/${packageName.replaceAll('.', '/')}`;
    assert.equal(path.slice(0, path.lastIndexOf('/')), expectedDirectory);
  }
});
