import type { Language } from '../languages';
import type { Urgency } from './types';

export const URGENCIES: readonly Urgency[] = ['critical', 'high', 'normal', 'low'];

/** The words accepted after `!`. Completion inserts the first of each list. */
export const URGENCY_WORDS: Record<Language, Record<Urgency, readonly [string, ...string[]]>> = {
  en: {
    critical: ['critical', 'urgent', 'asap'],
    high: ['high', 'important'],
    normal: ['normal', 'medium'],
    low: ['low'],
  },
  es: {
    critical: ['crítica', 'crítico', 'urgente'],
    high: ['alta', 'alto', 'importante'],
    normal: ['normal', 'media', 'medio'],
    low: ['baja', 'bajo'],
  },
  he: {
    critical: ['קריטית', 'קריטי', 'דחוף', 'דחופה'],
    high: ['גבוהה', 'גבוה', 'חשוב', 'חשובה'],
    normal: ['רגילה', 'רגיל', 'בינונית', 'בינוני'],
    low: ['נמוכה', 'נמוך'],
  },
  ja: {
    critical: ['緊急', '至急', '最優先'],
    high: ['高', '高い', '重要'],
    normal: ['普通', '通常', '中'],
    low: ['低', '低い'],
  },
};

export function isUrgency(value: string): value is Urgency {
  return URGENCIES.some((urgency) => urgency === value);
}
