import { extractTerms } from './search-terms.js';

/** Names a town in the language of `text`: ロンドン or Londres rather than London. */
export function chooseName(name: string, aliases: string[], text: string): string {
  const [firstTerm = ''] = extractTerms(text);
  const names = [name, ...aliases.toSorted((first, second) => first.length - second.length)];
  const findName = (prefix: string) =>
    names.find((candidate) => extractTerms(candidate)[0]?.startsWith(prefix));
  // The first two letters still identify the script of a word with a typo.
  return findName(firstTerm) ?? findName(firstTerm.slice(0, 2)) ?? name;
}
