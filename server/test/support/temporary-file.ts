import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

/** Writes a file that lasts for the calling test file, and returns its path. */
export function useTemporaryFile(content: string | Buffer): string {
  const directory = mkdtempSync(join(tmpdir(), 'tendril-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'file');
  writeFileSync(path, content);
  return path;
}
