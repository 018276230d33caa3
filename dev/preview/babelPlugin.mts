import { transformAsync, type ParserOptions } from '@babel/core';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import reactCompiler from 'babel-plugin-react-compiler/package.json' with { type: 'json' };
import worklets from 'react-native-worklets/package.json' with { type: 'json' };
import type { Plugin } from 'vite';

const CACHE_DIRECTORY = path.join(import.meta.dirname, '../../node_modules/.cache/preview-babel');

const APP_MODULES = /^(?!.*node_modules).*\.tsx?$/;
const LIBRARY_MODULES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|reorderable-list|keyboard-controller)|@gorhom\/bottom-sheet)\/.*\.js$/;

const SYNTAX_PLUGINS: Record<string, ParserOptions['plugins']> = {
  '.js': ['jsx'],
  '.ts': ['typescript'],
  '.tsx': ['typescript', 'jsx'],
};

async function transformModule(code: string, filename: string): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: SYNTAX_PLUGINS[path.extname(filename)] },
    plugins: [
      ...(APP_MODULES.test(filename) ? ['babel-plugin-react-compiler'] : []),
      ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
    ],
  });
  return result?.code ?? code;
}

/**
 * Runs React Compiler, and the worklets plugin through which Reanimated finds an animation's
 * dependencies. Babel takes most of a build's time, so its output is cached by content.
 */
export const babelPlugin = {
  name: 'babel',
  enforce: 'pre',
  transform: {
    filter: { id: [APP_MODULES, LIBRARY_MODULES] },
    async handler(code, filename) {
      const key = createHash('sha1')
        .update(reactCompiler.version + worklets.version + filename + code)
        .digest('hex');
      const cachePath = path.join(CACHE_DIRECTORY, key);
      if (!existsSync(cachePath)) {
        // The rename is atomic, so a concurrent build never reads a partial file.
        const temporaryPath = `${cachePath}.${process.pid}`;
        const output = await transformModule(code, filename);
        mkdirSync(CACHE_DIRECTORY, { recursive: true });
        writeFileSync(temporaryPath, output);
        renameSync(temporaryPath, cachePath);
      }
      return readFileSync(cachePath, 'utf8');
    },
  },
} satisfies Plugin;
