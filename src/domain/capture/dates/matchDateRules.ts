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
  return rule.findMatches(line).map((match): DateMatch => {
    const date = rule.resolve(match.fields, options);
    const isPast = date !== null && date < getEarliestDueDate(match.fields, options.referenceDate);
    return { ...match, rule, grammars, date: isPast ? null : date };
  });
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
