import { sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { hasSynonyms, isJapanese, isWord } from './search-terms.js';

const MIN_CORRECTED_LENGTH = 3;
/** Each costs a trigram lookup. */
const MAX_CORRECTED_COUNT = 3;

async function findKnownWords(db: Database, words: string[]): Promise<Set<string>> {
  const { rows } = await db.execute<{ word: string }>(
    sql`select word from address_words where word = any(${sql.param(words)}::text[])`,
  );
  return new Set(rows.map(({ word }) => word));
}

/** Returns the words one edit from `term`, or two edits if it is long. */
async function findSimilarWords(db: Database, term: string): Promise<string[]> {
  const maxDistance = term.length >= 9 ? 2 : 1;
  const { rows } = await db.execute<{ word: string }>(sql`
    select word from address_words
    where word % ${term} and levenshtein_less_equal(word, ${term}, ${maxDistance}) <= ${maxDistance}
    order by similarity(word, ${term}) desc
    limit 30`);
  return rows.map(({ word }) => word);
}

/** Swapping two letters changes four trigrams, which leaves a short word with too few to match. */
function listTranspositions(term: string): string[] {
  const letters = Array.from(term);
  return letters
    .slice(1)
    .map((letter, index) => letters.toSpliced(index, 2, letter, letters[index] ?? '').join(''));
}

/**
 * Returns the possible spellings of each term. The words that no address has are corrected; if
 * there is none, the typo has made another word, and the longest words are corrected instead.
 */
export async function correctTerms(db: Database, terms: string[]): Promise<string[][]> {
  const knownWords = await findKnownWords(db, terms);
  const candidates = terms
    .filter((term) => isWord(term) && !isJapanese(term) && !hasSynonyms(term))
    .filter((term) => term.length >= MIN_CORRECTED_LENGTH)
    .toSorted((first, second) => second.length - first.length);
  const unknownWords = candidates.filter((term) => !knownWords.has(term));
  const wordsToCorrect = unknownWords.length > 0 ? unknownWords : candidates;

  const corrections = new Map<string, string[]>();
  for (const term of wordsToCorrect.slice(0, MAX_CORRECTED_COUNT)) {
    corrections.set(term, [...(await findSimilarWords(db, term)), ...listTranspositions(term)]);
  }

  // A wrong Japanese character spoils two character pairs, and the other pairs still match.
  const intactTerms = terms.filter((term) => !isJapanese(term) || knownWords.has(term));
  const keptTerms = intactTerms.length * 2 >= terms.length ? intactTerms : terms;
  return keptTerms.map((term) => [term, ...(corrections.get(term) ?? [])]);
}
