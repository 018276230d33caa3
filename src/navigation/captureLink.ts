import { getStateFromPath } from '@react-navigation/native';
import * as v from 'valibot';

const CAPTURE_URL = /^tendril:\/*capture\/?(?:\?([^]*))?$/i;

const ParametersSchema = v.object({ text: v.union([v.string(), v.array(v.string())]) });

/** Returns the `text` of a `tendril://capture` URL, which may be empty, or null for another URL. */
export function getCaptureLinkText(url: string): string | null {
  const match = CAPTURE_URL.exec(url);
  if (!match) {
    return null;
  }
  // React Navigation's parser tolerates a stray `%` or `=`, unlike React Native's URLSearchParams,
  // but would end the query at a second `?`.
  const query = (match[1] ?? '').replaceAll('?', '%3F');
  const parameters = getStateFromPath(`capture?${query}`)?.routes[0]?.params;
  return v.is(ParametersSchema, parameters) ? [parameters.text].flat().join('\n') : '';
}
