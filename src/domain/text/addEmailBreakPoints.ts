/** Adds zero-width spaces, so that a long address wraps before `@` or a dot, not inside a word. */
export function addEmailBreakPoints(text: string): string {
  return text.includes('@') ? text.replace(/[@.]/g, '\u200B$&') : text;
}
