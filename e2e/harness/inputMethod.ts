import type { CDPSession } from '@playwright/test';

/** An input method reports the keys that it consumes with this key code. */
const CONSUMED_KEY_CODE = 229;

/** Replaces the focused field's uncommitted text, as an input method does during conversion. */
export async function setComposition(session: CDPSession, text: string): Promise<void> {
  const selection = { selectionStart: text.length, selectionEnd: text.length };
  await session.send('Input.imeSetComposition', { text, ...selection });
}

/** Commits the composition as `text`, with an Enter that the input method consumes. */
export async function commitComposition(session: CDPSession, text: string): Promise<void> {
  await session.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: CONSUMED_KEY_CODE,
  });
  await session.send('Input.insertText', { text });
}
