import { createPrefilter, type Prefilter } from './createPrefilter';
import { buildTermPattern, getTerm, type Term } from './defineTerm';
import type { DateFields, DateRule, RuleMatch } from './types';

export interface RuleDefinition extends Pick<DateRule, 'resolve' | 'prefix' | 'accept'> {
  /**
   * A regular expression on normalized text, without lazy quantifiers. `{name}` is a term, and
   * groups do not capture.
   */
  template: string;
  /** Values of the fields that the phrase implies. */
  defaults?: DateFields;
}

function compileTemplate(
  template: string,
  terms: Record<string, Term>,
  defaults: DateFields | undefined,
): DateRule['findMatches'] {
  const capturedTerms: Term[] = [];
  const source = template
    .replace(/\\.|\[[^\]]*\]|\((?!\?)/g, (syntax) => (syntax === '(' ? '(?:' : syntax))
    .replace(/\{[a-z]+\}/gi, (placeholder) => {
      const term = getTerm(terms, placeholder);
      capturedTerms.push(term);
      return `(${buildTermPattern(term)})`;
    });
  const pattern = new RegExp(source, 'g');

  function readFields(match: RegExpExecArray): DateFields {
    const fields = { ...defaults };
    capturedTerms.forEach(({ field, parse }, index) => {
      const text = match[index + 1];
      if (text !== undefined) fields[field] = parse(text);
    });
    return fields;
  }

  return (line) => {
    const matches: RuleMatch[] = [];
    // `exec` resets `lastIndex` when it fails. `matchAll` would copy the pattern on every call.
    for (let match = pattern.exec(line); match; match = pattern.exec(line)) {
      matches.push({ start: match.index, end: pattern.lastIndex, fields: readFields(match) });
    }
    return matches;
  };
}

/**
 * Returns a rule for each of `definitions`, enclosed by the language's word boundary assertions.
 * A rule is compiled for the first line that passes its prefilter: compiling all of them at once
 * would stall the first keystroke.
 */
export function defineRules(
  terms: Record<string, Term>,
  [leadingBoundary, trailingBoundary]: readonly [string, string],
  definitions: readonly RuleDefinition[],
): DateRule[] {
  return definitions.map(({ template, defaults, ...rule }) => {
    const boundedTemplate = `${leadingBoundary}(${template})${trailingBoundary}`;
    let canMatch: Prefilter | undefined;
    let matchPattern: DateRule['findMatches'] | undefined;

    function findMatches(line: string): RuleMatch[] {
      canMatch ??= createPrefilter(template, terms);
      if (!canMatch(line)) return [];
      matchPattern ??= compileTemplate(boundedTemplate, terms, defaults);
      return matchPattern(line);
    }

    return { ...rule, findMatches };
  });
}
