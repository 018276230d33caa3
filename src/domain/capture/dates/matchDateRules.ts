import type { DateOptions } from '../types';
import { ENGLISH_GRAMMAR } from './en/grammar';
import { SPANISH_GRAMMAR } from './es/grammar';
import { HEBREW_GRAMMAR } from './he/grammar';
import { JAPANESE_GRAMMAR } from './ja/grammar';
import { NUMERIC_RULES } from './numericRules';
import { getEarliestDueDate } from './resolveCalendarDates';
import type { DateGrammar, DateMatch, DateRule } from './types';

const GRAMMARS = [ENGLISH_GRAMMAR, SPANISH_GRAMMAR, HEBREW_GRAMMAR, JAPANESE_GRAMMAR];

function matchRule(line: string, rule: DateRule, grammars: DateGrammar[], options: DateOptions) {
  const matches: DateMatch[] = [];
  const { pattern, readFields, resolve } = rule;
  // `exec` resets `lastIndex` when it fails. `matchAll` would copy the pattern on every call.
  for (let match = pattern.exec(line); match; match = pattern.exec(line)) {
    const fields = readFields(match);
    const date = resolve(fields, options);
    matches.push({
      start: match.index,
      end: pattern.lastIndex,
      rule,
      grammars,
      fields,
      date: date && date >= getEarliestDueDate(fields, options.referenceDate) ? date : null,
    });
  }
  return matches;
}

/** Finds every match of every rule in a normalized `line`, including those that overlap. */
export function matchDateRules(line: string, options: DateOptions): DateMatch[] {
  const grammars = GRAMMARS.filter(({ script }) => script.test(line));
  return [
    ...grammars.flatMap((grammar) =>
      grammar.rules.flatMap((rule) => matchRule(line, rule, [grammar], options)),
    ),
    ...NUMERIC_RULES.flatMap((rule) => matchRule(line, rule, grammars, options)),
  ];
}
