const CODE_PATTERN = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** Returns the six-digit code in `text`, which may be full-width or pasted with its sentence. */
export function parseSignInCode(text: string): string | null {
  const match = CODE_PATTERN.exec(cleanInput(text));
  return match ? `${match[1]}${match[2]}` : null;
}

/** Returns the address in `text` in lower case, also from `Name <address>` or a `mailto:` link. */
export function parseEmail(text: string): string | null {
  const cleanText = cleanInput(text);
  const address = (/<([^<>]*)>/.exec(cleanText)?.[1] ?? cleanText)
    .replace(/\s/g, '')
    .replace(/^mailto:|[.,;]$/gi, '')
    .toLowerCase();
  return EMAIL_PATTERN.test(address) ? address : null;
}

function cleanInput(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '');
}
