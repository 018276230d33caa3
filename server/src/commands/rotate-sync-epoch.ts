import { loadEnvironment, parseDatabaseUrl } from '../config/config.js';
import { useDatabase } from '../database/database.js';
import { rotateSyncEpoch } from '../sync/cursor.js';

await useDatabase(parseDatabaseUrl(loadEnvironment()), rotateSyncEpoch);
console.log('The sync epoch changed. Every device will download its records again.');
