import { parseEmail } from '../signIn/credentials';

const QUOTED_NAME = /"[^"@]*"/g;
const ENTRY_SEPARATOR = /[,;、\r\n]/;
const WORD_SEPARATOR = /[\s<>()[\]"“”]+/;

export interface AddressList {
  /** In lower case, without repeats. */
  emails: string[];
  /** The parts of the text that are not addresses. */
  invalidEntries: string[];
}

/** Reads one address or a list, as copied from a mail's header, a spreadsheet or a message. */
export function parseAddressList(text: string): AddressList {
  const entries = text
    .normalize('NFKC')
    .replace(QUOTED_NAME, ' ')
    .replace(/(\S) +@ *| *@ +/g, '$1@')
    .split(ENTRY_SEPARATOR)
    .map((entry) => entry.trim())
    .filter(Boolean);
  const emails = new Set<string>();
  const invalidEntries: string[] = [];
  entries.forEach((entry, index) => {
    const candidates = entry.split(WORD_SEPARATOR).filter((word) => word.includes('@'));
    // In `Levi, Noa <noa@example.com>`, the comma is part of the name.
    const isSurname = entries[index + 1]?.includes('<');
    if (candidates.length === 0 && !isSurname) {
      invalidEntries.push(entry);
    }
    for (const candidate of candidates) {
      const email = parseEmail(candidate);
      if (email) {
        emails.add(email);
      } else {
        invalidEntries.push(candidate);
      }
    }
  });
  return { emails: [...emails], invalidEntries };
}
