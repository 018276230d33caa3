import { parseCapture } from '../src/domain/capture/parseCapture';
import type { CaptureOptions } from '../src/domain/capture/types';

/** The reference date is a Wednesday. */
export const CAPTURE_OPTIONS: CaptureOptions = {
  referenceDate: '2027-03-10',
  regionCode: 'US',
  goals: [
    { id: 'goal-launch', title: 'Launch' },
    { id: 'goal-party', title: 'Launch party' },
    { id: 'goal-kitchen', title: 'Cocina económica' },
    { id: 'goal-wedding', title: 'חתונה' },
    { id: 'goal-work', title: '仕事' },
  ],
  contexts: [
    { id: 'context-home', name: 'Home' },
    { id: 'context-phone', name: 'Phone' },
    { id: 'context-office', name: 'משרד' },
  ],
};

/** Returns the due date and the title that `text` gives in `regionCode`. */
export function parseDueDate(text: string, regionCode: string): [string | null, string] {
  const { dueAt, title } = parseCapture(text, { ...CAPTURE_OPTIONS, regionCode });
  return [dueAt, title];
}
