import { createReadStream, statSync } from 'node:fs';
import path from 'node:path';
import { DrizzleQueryError } from 'drizzle-orm';
import { ImportError, readOpenAddresses } from '../addresses/read-open-addresses.js';
import { storeAddresses } from '../addresses/store-addresses.js';
import { loadEnvironment, parseDatabaseUrl } from '../config/config.js';
import { useDatabase } from '../database/database.js';

async function importFile(filePath: string): Promise<void> {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new ImportError(`${filePath} is not a file.`);
  let rejectedCount = 0;

  const counts = await useDatabase(databaseUrl, (db) => {
    const file = createReadStream(filePath);
    const addresses = readOpenAddresses(file, ({ lineNumber, reason }) => {
      rejectedCount += 1;
      console.log(`Rejected line ${lineNumber}: ${reason}`);
    });
    return storeAddresses(db, addresses, ({ addedCount, duplicateCount }) => {
      const percent = Math.floor((100 * file.bytesRead) / stats.size);
      console.error(`${percent}%: ${addedCount + duplicateCount} addresses read`);
    });
  });
  console.log(
    `Added ${counts.addedCount} addresses; ${counts.duplicateCount} were already present; ${rejectedCount} rows were rejected.`,
  );
}

const [fileArgument, ...extraArguments] = process.argv.slice(2);
if (fileArgument === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run import-addresses -- FILE.csv');
  process.exit(2);
}
const databaseUrl = parseDatabaseUrl(loadEnvironment());

// npm runs a script in the package's directory, and passes the caller's as INIT_CWD.
await importFile(path.resolve(process.env.INIT_CWD ?? '.', fileArgument)).catch(
  (error: unknown) => {
    // Drizzle's own message would quote the whole batch.
    const cause = error instanceof DrizzleQueryError ? error.cause : error;
    console.error(
      `Nothing was imported. ${cause instanceof ImportError ? cause.message : String(cause)}`,
    );
    process.exitCode = 1;
  },
);
