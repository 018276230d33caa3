import { getTerm, type Term } from './defineTerm';

/** False only for a line that cannot match. */
export type Prefilter = (line: string) => boolean;

/** A lookaround's opening, an escape, a class, braces, unquantified text, or one character. */
const TEMPLATE_TOKEN = /\(\?<?[=!]|\\.|\[[^\]]*\]|\{[^}]*\}|[^\\[(){|?*+.^$]+(?![?*]|\{\d)|./g;
const QUANTIFIER = /^(?:[?*]|\{\d)/;
const NON_LITERAL = /^[\\[+.^$]/;

const acceptLine: Prefilter = () => true;

const prefiltersByTerm = new WeakMap<Term, Prefilter>();

/** Many rules share a term, so the result for the latest line is cached. */
function createTermPrefilter({ words, numeralPattern }: Term): Prefilter {
  const numeral = numeralPattern ? new RegExp(numeralPattern) : null;
  let cachedLine = '';
  let containsTerm = false;
  return (line) => {
    if (line !== cachedLine) {
      cachedLine = line;
      containsTerm = numeral?.test(line) || words.some((word) => line.includes(word));
    }
    return containsTerm;
  };
}

function getTermPrefilter(term: Term): Prefilter {
  const prefilter = prefiltersByTerm.get(term) ?? createTermPrefilter(term);
  prefiltersByTerm.set(term, prefilter);
  return prefilter;
}

/**
 * Returns a test that a line contains, in any order, each text and term that `template` requires.
 * It costs far less than compiling the template, which most lines therefore never cause.
 */
export function createPrefilter(template: string, terms: Record<string, Term>): Prefilter {
  const tokens = template.match(TEMPLATE_TOKEN) ?? ([] as string[]);

  /** Consumes `tokens` up to the end of the current group. */
  function readGroup(): Prefilter {
    let sequence: Prefilter[] = [];
    const alternatives = [sequence];
    for (let token = tokens.shift(); token && token !== ')'; token = tokens.shift()) {
      if (token === '|') alternatives.push((sequence = []));
      else if (QUANTIFIER.test(token)) sequence.pop();
      else sequence.push(readAtom(token));
    }
    return (line) => alternatives.some((atoms) => atoms.every((atom) => atom(line)));
  }

  function readAtom(token: string): Prefilter {
    if (token.startsWith('(')) {
      const group = readGroup();
      return token === '(' ? group : acceptLine;
    }
    if (token.startsWith('{')) return getTermPrefilter(getTerm(terms, token));
    return NON_LITERAL.test(token) ? acceptLine : (line) => line.includes(token);
  }

  return readGroup();
}
