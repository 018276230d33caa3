import { isNotNull, isNull } from 'drizzle-orm';
import {
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** The public towns and street addresses that address search finds. No user owns them. */
export const addresses = pgTable(
  'addresses',
  {
    /** A hash of the row's identity in its source, so that a repeated import adds nothing. */
    id: uuid().primaryKey(),
    name: text().notNull(),
    /** A town's names in other languages. */
    aliases: text().array().notNull(),
    locality: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** Null for a street address. */
    population: integer(),
    terms: tsvector().notNull(),
  },
  (table) => [
    index('addresses_town_terms_index')
      .using('gin', table.terms)
      .where(isNotNull(table.population)),
    index('addresses_street_terms_index').using('gin', table.terms).where(isNull(table.population)),
  ],
);

/** Each distinct word of `addresses.terms`, in which a misspelt word finds its corrections. */
export const addressWords = pgTable('address_words', { word: text().primaryKey() }, (table) => [
  index('address_words_trigram_index').using('gin', table.word.op('gin_trgm_ops')),
]);
