import { splitQuery } from '../search/searchIndex';
import { foldText } from '../text/foldText';

const foldedTextsByRecord = new WeakMap<object, string>();

/**
 * Returns a predicate that is true if `text` contains every word of `query`, in any order. The
 * folded `text` is cached by the identity of its immutable `record`.
 */
export function createTextMatcher(query: string): (record: object, text: string) => boolean {
  const words = splitQuery(query);
  return (record, text) =>
    words.every((word) => {
      const foldedText = foldedTextsByRecord.get(record) ?? foldText(text);
      foldedTextsByRecord.set(record, foldedText);
      return foldedText.includes(word);
    });
}
