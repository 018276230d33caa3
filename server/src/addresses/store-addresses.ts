import { createHash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { isWord } from './search-terms.js';

const BATCH_SIZE = 5000;

export interface NewAddress {
  /** Equal for the same address in any import. */
  key: string;
  name: string;
  aliases: string[];
  locality: string;
  lat: number;
  lng: number;
  /** Null for a street address. */
  population: number | null;
  terms: string[];
}

export interface StoreCounts {
  addedCount: number;
  /** The addresses that the table, or the same import, already had. */
  duplicateCount: number;
}

async function insertBatch(db: Database, batch: NewAddress[]): Promise<number> {
  const rows = batch.map(({ key, ...address }) => ({
    ...address,
    id: createHash('sha256').update(key).digest('hex').slice(0, 32),
  }));
  const words = [...new Set(batch.flatMap(({ terms }) => terms))].filter(isWord);
  await db.execute(sql`
    insert into address_words select unnest(${sql.param(words)}::text[]) on conflict do nothing`);
  const { rowCount } = await db.execute(sql`
    insert into addresses (id, name, aliases, locality, lat, lng, population, terms)
    select id, name, aliases, locality, lat, lng, population, array_to_tsvector(terms)
    from json_to_recordset(${JSON.stringify(rows)}) as batch (
      id uuid, name text, aliases text[], locality text,
      lat float8, lng float8, population integer, terms text[])
    on conflict do nothing`);
  return rowCount ?? 0;
}

/**
 * Streams `addresses` into the table in one transaction, so that a failure changes nothing.
 * `onProgress` receives the running counts after each batch.
 */
export async function storeAddresses(
  db: Database,
  addresses: AsyncIterable<NewAddress> | Iterable<NewAddress>,
  onProgress?: (counts: StoreCounts) => void,
): Promise<StoreCounts> {
  const counts = { addedCount: 0, duplicateCount: 0 };
  await db.transaction(async (transaction) => {
    const batch: NewAddress[] = [];
    async function flushBatch() {
      const addedCount = await insertBatch(transaction, batch);
      counts.addedCount += addedCount;
      counts.duplicateCount += batch.splice(0).length - addedCount;
      onProgress?.(counts);
    }
    for await (const address of addresses) {
      if (batch.push(address) === BATCH_SIZE) await flushBatch();
    }
    await flushBatch();
  });
  // Merges the GIN indexes' pending lists, which every search would otherwise scan.
  await db.execute('vacuum analyze addresses, address_words');
  return counts;
}
