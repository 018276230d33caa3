import {
  isAtClauseStart,
  isBeforeCapitalizedWord,
  isBeforeTime,
  isComplete,
} from '../phraseContext';
import type { PhraseContext } from '../types';

/** A word after which a number cannot be counting or ranking a noun. */
const FUNCTION_WORD =
  /^ (?:a|al|con|en|para|por|y|o|sin|antes|que|hay|tengo|[a-z]+[aei]r(?:l[eoa]s?|me|se)?)\b/;

/** A noun that a title follows. */
const PUBLICATION_NOUN =
  /\b(?:diario|periodico|revista|programa|libro|novela|pelicula|peli|serie|cancion|obra|musical) $/;

/** A kind of place that is often named after a date. */
const PLACE_NOUN =
  /\b(?:calle|avenida|avda?|av|plaza|paseo|hospital|metro|colonia|barrio|estadio|estacion|parada)\.? $/;

/** A pronoun or a verb whose subject is a person. */
const PERSONAL_PREDICATE =
  /^ (?:(?:me|nos|le) (?!toca|voy|vamos)|quiere|dice|dijo|necesita|debe|pregunta\b)/;

export function endsPhrase(context: PhraseContext): boolean {
  return isComplete(context) || FUNCTION_WORD.test(context.after);
}

/** After an article or an adjective "mañana" is the morning, and capitalised it starts a title. */
export function isRelativeDay(context: PhraseContext): boolean {
  const { text, sourceText, before } = context;
  const isCapitalized = /^[A-Z][^A-Z]/.test(sourceText) && !isAtClauseStart(context);
  if (isCapitalized && (PUBLICATION_NOUN.test(before) || !endsPhrase(context))) return false;
  return text !== 'manana' || !/\b(?:la|una|media|cada|toda|esa|otra|misma|el) $/.test(before);
}

/** Streets and institutions are named after dates, "set" and "ago" are English, "mar" is the sea. */
export function isDayAndMonth({ text, before, hasAffix }: PhraseContext): boolean {
  if (hasAffix) return true;
  if (PLACE_NOUN.test(before)) return false;
  return !/^\w+ (?:set|ago)$|^[a-z]+ (?:de )?mar$|may$/.test(text);
}

export function isWeekday(context: PhraseContext): boolean {
  const { text, sourceText, before, hasAffix } = context;
  if (/^(?:mar|dom)\.?$/.test(text))
    return isBeforeTime(context) && !/\b(?:a|al|con) $/.test(before);
  if (text.length <= 4) return hasAffix || isComplete(context) || isAtClauseStart(context);
  if (/\bel (?:dia )?$/.test(before)) return true;
  // Domingo is also a given name, and weekdays are not capitalised within a sentence.
  if (
    text === 'domingo' &&
    (/\b(?:a|con|don) $/.test(before) || PERSONAL_PREDICATE.test(context.after))
  )
    return false;
  const isName = /^[A-Z][^A-Z]/.test(sourceText) && !isAtClauseStart(context);
  return (
    !isName || (text !== 'domingo' && !isBeforeCapitalizedWord(context)) || isBeforeTime(context)
  );
}

/** Abril and Julio are given names, and four month abbreviations are also words. */
export function isMonthAndDay(context: PhraseContext): boolean {
  const { text, before } = context;
  if (/^(?:en )?(?:mar|may|set|ago) /.test(text) || /\b(?:a|con) $/.test(before)) return false;
  return endsPhrase(context) || (/^[a-z]{3} \d/.test(text) && isAtClauseStart(context));
}

/** "El 15" is a date only if no noun follows and no noun such as "autobús" precedes. */
export function isDayAlone(context: PhraseContext): boolean {
  const { text, before, isDeadline } = context;
  if (!endsPhrase(context) || !/\b(?:el|al|antes del) $/.test(before)) return false;
  if (isDeadline || text.startsWith('dia')) return true;
  return (
    /\d/.test(text) && !/\b(?:al|(?:en|con|por|es|coger|tomar|marcar|pulsar) el) $/.test(before)
  );
}
