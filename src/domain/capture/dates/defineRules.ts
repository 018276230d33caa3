import type { DateFields, DateRule } from './types';

/** The words or digits that give one field its value. */
export interface Term {
  field: keyof DateFields;
  pattern: string;
  parse: (text: string) => number;
}

/** Maps spellings, separated by `|`, to their value. */
export type Lexicon = Record<string, number>;

export interface RuleDefinition extends Pick<DateRule, 'resolve' | 'prefix' | 'accept'> {
  /** A regular expression on normalized text. `{name}` is a term, and groups do not capture. */
  template: string;
  /** Values of the fields that the phrase implies. */
  defaults?: DateFields;
}

/** Numbers `spellings` consecutively from `firstValue`. */
export function enumerateWords(spellings: readonly string[], firstValue: number): Lexicon {
  return Object.fromEntries(spellings.map((words, index) => [words, firstValue + index]));
}

/** `digitPattern` must match text that starts with the digits of its value. */
export function defineTerm(field: keyof DateFields, lexicon: Lexicon, digitPattern?: string): Term {
  const values = new Map(
    Object.entries(lexicon).flatMap(([words, value]) =>
      words.split('|').map((word): [string, number] => [word, value]),
    ),
  );
  const words = Array.from(values.keys()).sort((first, second) => second.length - first.length);
  return {
    field,
    pattern: (digitPattern ? [digitPattern, ...words] : words).join('|'),
    parse: (text) => values.get(text) ?? parseInt(text, 10),
  };
}

/** Compiles `definitions`, each enclosed by the language's word boundary assertions. */
export function defineRules(
  terms: Record<string, Term>,
  [leadingBoundary, trailingBoundary]: readonly [string, string],
  definitions: readonly RuleDefinition[],
): DateRule[] {
  return definitions.map(({ template, defaults, ...rule }) => {
    const capturedTerms: Term[] = [];
    const source = `${leadingBoundary}(${template})${trailingBoundary}`
      .replace(/\\.|\[[^\]]*\]|\((?!\?)/g, (syntax) => (syntax === '(' ? '(?:' : syntax))
      .replace(/\{([a-z]+)\}/gi, (_placeholder, name: string) => {
        const term = terms[name];
        if (!term) throw new Error(`Unknown term "${name}" in date template "${template}"`);
        capturedTerms.push(term);
        return `(${term.pattern})`;
      });

    function readFields(match: RegExpExecArray): DateFields {
      const fields = { ...defaults };
      capturedTerms.forEach(({ field, parse }, index) => {
        const text = match[index + 1];
        if (text !== undefined) fields[field] = parse(text);
      });
      return fields;
    }

    return { ...rule, pattern: new RegExp(source, 'g'), readFields };
  });
}
