import type { PhraseContext } from '../types';

const PAST_VERB =
  '[a-z]{2,}(?:aron|ieron)|fue|fui|hice|hizo|dijo|dije|tuve|tuvo|hubo|vino|llego|compre|pedi|recibi|hable|mande|mando|envio|presto|preste';

/** A relative clause: "lo que compré el sábado". */
const PAST_CLAUSE = new RegExp(
  `\\b(?:que (?:\\w{2,3} )?(?:${PAST_VERB})|fue|hubo)(?: \\w+){0,3} $`,
);

/** A preterite, which only its accent identifies. "-aré", "-eré" and "-iré" are the future. */
const ACCENTED_PRETERITE = /(?:[a-zñ]{3}ó|\b(?:l[aeo]s?|me) [a-zñ]{2,}(?<![aeid]r)[éí]) el $/i;

/** A completed transaction: "factura emitida el 15/2". */
const PARTICIPLE =
  /\b(?:hech|emitid|enviad|comprad|pagad|cobrad|recibid|realizad|firmad|caducad|vencid)[oa]s? el (?:dia )?$/;

/** After these verbs a participle is the outcome of the task: "dejar pagado el viernes". */
const CAUSATIVE_VERB = /\b(?:tener|dejar|estar|quedar)/;

export function isPast({ before, sourceBefore }: PhraseContext): boolean {
  return (
    PAST_CLAUSE.test(before) ||
    ACCENTED_PRETERITE.test(sourceBefore) ||
    (PARTICIPLE.test(before) && !CAUSATIVE_VERB.test(before))
  );
}
