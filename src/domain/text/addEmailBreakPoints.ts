/** Adds zero-width spaces, so that a long address wraps before `@` or a dot of its local part. */
export function addEmailBreakPoints(text: string): string {
  return text.replace(/@|\.(?=.*@)/g, '\u200B$&');
}
