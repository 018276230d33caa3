import type { Locale } from '../common/enums.js';

/** Every field is plain text. `renderMail` escapes it for the headers and the HTML part. */
export interface Mail {
  to: string;
  replyTo?: string;
  locale: Locale;
  subject: string;
  introduction: string;
  /** The emphasized text: a code or a task's title. */
  highlight: string;
  closing: string;
}
