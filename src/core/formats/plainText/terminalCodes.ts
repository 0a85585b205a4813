const ESCAPE = '\x1B';
/** An ECMA-48 control sequence, or the character set reset that `tput sgr0` writes. */
const TERMINAL_CODE = new RegExp(`${ESCAPE}(?:\\[[0-?]*[@-~]|\\(B)`, 'g');

/** Removes the colors and cursor movements of text that was saved from a terminal. */
export function removeTerminalCodes(text: string): string {
  return text.replace(TERMINAL_CODE, '');
}
