import { loadEnvironment, parseDatabaseUrl } from '../config/config.js';
import { migrateDatabase } from '../database/migrate-database.js';

await migrateDatabase(parseDatabaseUrl(loadEnvironment()));
console.log('The database schema is up to date.');
