import { normalizeName } from '../capture/normalizeText';
import { isBlank } from '../capture/textRanges';
import { TEXT_LIMITS } from '../limits';
import type { Context } from '../records';
import { countCodePoints } from '../text/countCodePoints';

export const CONTEXT_TYPES = ['place', 'calendar', 'person', 'manual'] as const;

export type ContextFields = Pick<Context, 'name' | 'type' | 'placeId' | 'calendarKeyword'>;

/** The editor's values. It keeps those of every type, so that changing the type loses nothing. */
export interface ContextForm {
  name: string;
  type: Context['type'];
  placeId: string | null;
  calendarKeyword: string;
  contactIds: string[];
}

export interface ContextFormErrors {
  name?: 'nameRequired' | 'nameTaken' | 'tooLong';
  placeId?: 'placeRequired';
  calendarKeyword?: 'keywordRequired' | 'tooLong';
}

/** Removes the marker with which users know contexts from capture. */
export function cleanContextName(typedName: string): string {
  return typedName.trim().replace(/^[@＠]\s*/, '');
}

/** Compares names as capture's `@name` does. */
export function findContextByName(contexts: readonly Context[], name: string): Context | undefined {
  return contexts.find((context) => normalizeName(context.name) === normalizeName(name));
}

/** Returns what syncs: the values of the chosen type only, and never the contacts. */
export function toContextFields(form: ContextForm): ContextFields {
  return {
    name: cleanContextName(form.name),
    type: form.type,
    placeId: form.type === 'place' ? form.placeId : null,
    calendarKeyword: form.type === 'calendar' ? form.calendarKeyword.trim() : null,
  };
}

/** A person context needs no contact, because another device may hold its contacts. */
export function validateContextForm(
  form: ContextForm,
  otherContexts: readonly Context[],
): ContextFormErrors {
  const { name, type, placeId, calendarKeyword } = toContextFields(form);
  const errors: ContextFormErrors = {};
  if (isBlank(name)) {
    errors.name = 'nameRequired';
  } else if (countCodePoints(name) > TEXT_LIMITS.contextName) {
    errors.name = 'tooLong';
  } else if (findContextByName(otherContexts, name)) {
    errors.name = 'nameTaken';
  }
  if (type === 'place' && placeId === null) {
    errors.placeId = 'placeRequired';
  }
  if (calendarKeyword !== null && isBlank(calendarKeyword)) {
    errors.calendarKeyword = 'keywordRequired';
  } else if (countCodePoints(calendarKeyword ?? '') > TEXT_LIMITS.calendarKeyword) {
    errors.calendarKeyword = 'tooLong';
  }
  return errors;
}
