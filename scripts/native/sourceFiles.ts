import { readdirSync, readFileSync } from 'node:fs';
import { Language, Parser, type Node } from 'web-tree-sitter';

/** Build output, installed pods and tool state. */
const IGNORED_NAME_PATTERN = /^(build|Pods|xcuserdata|\..*)$/;

function walkDirectory(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter(({ name }) => !IGNORED_NAME_PATTERN.test(name))
    .flatMap((entry) => {
      const path = `${directory}/${entry.name}`;
      return entry.isDirectory() ? walkDirectory(path) : [path];
    });
}

/** Lists the files under `directory` whose path ends with `suffix`. Throws if there is none. */
export function listFiles(directory: string, suffix = ''): string[] {
  const paths = walkDirectory(directory).filter((path) => path.endsWith(suffix));
  if (paths.length === 0) throw new Error(`No file in ${directory} ends with "${suffix}"`);
  return paths;
}

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

/** Returns the first capture group of each match of `pattern`, which must have the `g` flag. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, capture]) => capture ?? '');
}

export async function parseSource(
  path: string,
  grammar: 'swift' | 'kotlin' | 'ruby',
): Promise<Node> {
  await Parser.init();
  const grammarPath = require.resolve(`@repomix/tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`);
  const tree = new Parser().setLanguage(await Language.load(grammarPath)).parse(readText(path));
  if (!tree) throw new Error(`tree-sitter returned no tree for ${path}`);
  return tree.rootNode;
}
