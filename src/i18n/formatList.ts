import { getLanguageDirection, type Language } from '../domain/languages';
import { getTextDirection } from '../domain/text/getTextDirection';
import { isolateText } from '../domain/text/isolateText';

const SPANISH_I_SOUND = /^(?:[ií]|h[ií](?![ae]))/i;

function getConjunction(language: Language, lastItem: string): string {
  switch (language) {
    case 'en':
      return ' and ';
    case 'es':
      return SPANISH_I_SOUND.test(lastItem) ? ' e ' : ' y ';
    case 'he':
      return getTextDirection(lastItem.charAt(0)) === 'rtl' ? ' ו' : ' ו־';
    case 'ja':
      return '、';
  }
}

/** Joins `items` as "A, B and C". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[], language: Language): string {
  const isolatedItems = items.map((item) => isolateText(item, getLanguageDirection(language)));
  const lastItem = items[items.length - 1];
  if (lastItem === undefined || items.length === 1) {
    return isolatedItems.join('');
  }
  const leadingItems = isolatedItems.slice(0, -1).join(language === 'ja' ? '、' : ', ');
  return leadingItems + getConjunction(language, lastItem) + isolatedItems[items.length - 1];
}
