import { generateKeyBetween } from 'fractional-indexing';
import * as v from 'valibot';

/** Members see this constant, so the creator's order reveals nothing about their other tasks. */
export const MEMBER_SORT_INDEX = generateKeyBetween(null, null);

function isOrderKey(key: string): boolean {
  try {
    generateKeyBetween(key, null);
    return true;
  } catch {
    return false;
  }
}

export const SortIndexSchema = v.pipe(
  v.string(),
  v.regex(/^[A-Za-z][0-9A-Za-z]+$/),
  v.maxLength(1000),
  v.check(isOrderKey, 'must be a fractional-indexing key'),
);
