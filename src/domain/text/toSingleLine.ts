/** Trims `text` and joins its lines with spaces. Pasting can put line breaks in any input. */
export function toSingleLine(text: string): string {
  return text.replace(/\s*[\r\n]\s*/g, ' ').trim();
}
