/** Regenerates the API client, the licences and the plant artwork, and fails if a file changes. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

function readGeneratedFiles(): Map<string, string> {
  const clientPaths = readdirSync('src/api/generated', { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  const filePaths = [
    'server/openapi.json',
    'src/screens/Licences/licences.generated.json',
    'src/components/Plant/plantArtwork.generated.ts',
    ...clientPaths,
  ];
  return new Map(filePaths.map((filePath) => [filePath, readFileSync(filePath, 'utf8')]));
}

const previousFiles = readGeneratedFiles();
for (const script of ['generate:api', 'generate:licences', 'generate:plants']) {
  execFileSync('npm', ['run', '--silent', script], { stdio: 'inherit' });
}
const currentFiles = readGeneratedFiles();

for (const filePath of new Set([...previousFiles.keys(), ...currentFiles.keys()])) {
  if (previousFiles.get(filePath) !== currentFiles.get(filePath)) {
    console.error(`${filePath} was out of date. It has been regenerated: commit it.`);
    process.exitCode = 1;
  }
}
