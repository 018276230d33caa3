const DEADLINE =
  '(?<!was |were )(?:is )?due(?: date)?(?: by| on| before| for)?:?|deadline(?: is)?:?|(?:on or )?before|by|' +
  'until|till?|not? later than|through|thru';

export const PREFIX = new RegExp(`\\b(?:${DEADLINE}|(?:some ?time )?(?:on|at)|for|to|sometime) $`);

/** "On" and "at" before "tomorrow" belong to the verb: "turn the heating on tomorrow". */
export const RELATIVE_DAY_PREFIX = new RegExp(`\\b(?:${DEADLINE}|for|to|sometime) $`);
