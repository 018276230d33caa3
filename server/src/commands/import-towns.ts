import { storeAddresses } from '../addresses/store-addresses.js';
import { readTowns } from '../addresses/towns.js';
import { loadEnvironment, parseDatabaseUrl } from '../config/config.js';
import { useDatabase } from '../database/database.js';

const counts = await useDatabase(parseDatabaseUrl(loadEnvironment()), (db) =>
  storeAddresses(db, readTowns(), ({ addedCount, duplicateCount }) =>
    console.error(`${addedCount + duplicateCount} towns read`),
  ),
);
console.log(`Added ${counts.addedCount} towns; ${counts.duplicateCount} were already present.`);
