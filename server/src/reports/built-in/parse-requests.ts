import {
  ANAPHORA_PATTERN,
  COMMITMENT_PATTERNS,
  COURTESY_PATTERNS,
  INDIRECT_REQUEST_PATTERN,
  JAPANESE_ADDRESSEE,
  JAPANESE_REQUEST_ENDING,
  JAPANESE_VERB_REWRITES,
  QUESTION_ENDING,
  QUESTION_OPENING,
  REQUEST_PATTERNS,
} from './patterns.js';
import { isInformative, listContentWords } from './words.js';

export interface ParsedRequest {
  kind: 'request' | 'indirectRequest' | 'question';
  /** A direct request as an instruction ("Look at row 14"), or else the sentence. */
  text: string;
  /** The sentence that contains it. */
  sentence: string;
  /** The statement before it, if `text` refers to one. */
  antecedent?: string;
}

/** A line break, Japanese punctuation, `.?!` before a space, or an emoji before a capital. */
const SENTENCE_BOUNDARY =
  /\n+|(?<=[。？！])|(?<=[?!]|(?<!\b(?:Mrs?|Ms|Dr|Sra?|e\.g|i\.e))\.)\s+|(?<=\p{Extended_Pictographic}\ufe0f?) (?=[\p{Lu}¿])/u;

/** The bulleted or numbered lines after a colon. */
const LIST_PATTERN = /:((?:\r?\n ?(?:[-*•]|\d+[.)]) .+)+)/g;
const LIST_MARKER = /\r?\n ?(?:[-*•]|\d+[.)]) /;

/** The lookbehind keeps the search linear in a long run of punctuation. */
const TRAILING_PUNCTUATION =
  /(?<![\s.!?。！？\p{Extended_Pictographic}])[\s.!?。！？\p{Extended_Pictographic}]+$/u;

/** Leaves out quotations and courtesies. A list continues the sentence that introduces it. */
function splitSentences(body: string): string[] {
  return body
    .replace(/\p{Cf}(?<!\u200d)/gu, '')
    .replace(
      LIST_PATTERN,
      (_match, list: string) => ` ${list.split(LIST_MARKER).slice(1).join('; ')}`,
    )
    .split(SENTENCE_BOUNDARY)
    .map((sentence) =>
      sentence
        .replace(/\s+/g, ' ')
        .replace(/^ ?[-*•] /, '')
        .trim(),
    )
    .filter((sentence) => /\p{L}/u.test(sentence) && !sentence.startsWith('>'))
    .filter((sentence) => !COURTESY_PATTERNS.some((pattern) => pattern.test(sentence)));
}

function formatInstruction(text: string): string {
  return text
    .replace(TRAILING_PUNCTUATION, '')
    .replace(/(?:,? (?:please|pls|por favor|porfa|בבקשה)|, (?:thanks|gracias|תודה))$/iu, '')
    .replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
}

function matchAction(sentence: string, patterns: RegExp[]): string | undefined {
  const action = patterns.map((pattern) => pattern.exec(sentence)?.[1]).find(Boolean);
  return action && formatInstruction(action);
}

/** In the reader's report, the author's "me" would mean the reader. */
function replaceFirstPerson(instruction: string, authorName: string): string {
  if (authorName === '' || /\bI\b/.test(instruction)) return instruction;
  return instruction
    .replace(
      /^((?:\S+ ){1,3}?(?<!\b(?:que|si|no) )|.+ (?:to|for|with) )me\b/u,
      (_match, start: string) => start + authorName,
    )
    .replace(/\bmy\b/, () => `${authorName}’s`)
    .replace(/^(\p{L}+[aei]r)me\b/u, '$1')
    .replace(/^(\S+) לי /u, '$1 ');
}

function parseJapaneseInstruction(sentence: string): string | undefined {
  const endingIndex = sentence.search(JAPANESE_REQUEST_ENDING);
  if (endingIndex <= 0) return undefined;
  const stem = sentence.slice(0, endingIndex);
  const rewrite = JAPANESE_VERB_REWRITES.find(([pattern]) => pattern.test(stem));
  const text = rewrite ? stem.replace(...rewrite) : sentence;
  return formatInstruction(text.replace(JAPANESE_ADDRESSEE, ''));
}

function parseSentence(sentence: string, authorName: string): ParsedRequest | undefined {
  const instruction = parseJapaneseInstruction(sentence) ?? matchAction(sentence, REQUEST_PATTERNS);
  if (instruction) {
    return { kind: 'request', text: replaceFirstPerson(instruction, authorName), sentence };
  }
  if (INDIRECT_REQUEST_PATTERN.test(sentence)) {
    return { kind: 'indirectRequest', text: sentence, sentence };
  }
  return QUESTION_ENDING.test(sentence) || QUESTION_OPENING.test(sentence)
    ? { kind: 'question', text: sentence, sentence }
    : undefined;
}

export function needsAntecedent(text: string): boolean {
  return listContentWords(text).length < 2 || ANAPHORA_PATTERN.test(text);
}

/** Returns the questions and requests in a comment. */
export function parseRequests(body: string, authorName: string): ParsedRequest[] {
  const requests: ParsedRequest[] = [];
  const statements: string[] = [];
  for (const sentence of splitSentences(body)) {
    const request = parseSentence(sentence, authorName);
    if (request) {
      const antecedent = needsAntecedent(request.text)
        ? statements.findLast(isInformative)
        : undefined;
      requests.push({ ...request, antecedent: antecedent?.replace(TRAILING_PUNCTUATION, '') });
    } else {
      statements.push(sentence);
    }
  }
  return requests;
}

/** Returns what a comment's author says they will do, where that is clear without context. */
export function parseCommitments(body: string): string[] {
  return splitSentences(body)
    .filter((sentence) => !QUESTION_ENDING.test(sentence))
    .flatMap((sentence) => matchAction(sentence, COMMITMENT_PATTERNS) ?? [])
    .filter((action) => !needsAntecedent(action));
}
