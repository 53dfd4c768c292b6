/** Returns the 1-based line and column of `offset`. CRLF is one line break; columns count code points. */
export function getTextPosition(
  text: string,
  offset: number,
): { line: number; column: number } {
  const lines = text.slice(0, offset).split(/\r\n|\r|\n/);
  return {
    line: lines.length,
    column: [...lines[lines.length - 1]].length + 1,
  };
}
