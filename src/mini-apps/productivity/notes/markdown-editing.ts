/** Edits of a note's Markdown source. */

const CHECKLIST_MARKER = '- [ ] ';
export const LINE_MARKERS = {
  heading: '## ',
  bullet: '- ',
  checklist: CHECKLIST_MARKER,
};
const LINE_MARKER_PATTERN = /^(\s*)(#{1,6} |[-*+] \[[ xX]\] |[-*+] )?/;

/** Gives the line at `offset` the `marker` in place of its own, or removes `marker` if the line has it. */
export function toggleLineMarker(
  body: string,
  offset: number,
  marker: string,
): string {
  const lineStart = body.slice(0, offset).lastIndexOf('\n') + 1;
  const [line] = body.slice(lineStart).split('\n', 1);
  const newLine = line.replace(
    LINE_MARKER_PATTERN,
    (_match, indent, currentMarker) =>
      indent + (currentMarker === marker ? '' : marker),
  );
  return (
    body.slice(0, lineStart) + newLine + body.slice(lineStart + line.length)
  );
}

export function setChecklistItem(
  body: string,
  lineIndex: number,
  isChecked: boolean,
): string {
  // Markdown ends a line with LF, CRLF or CR. The odd elements are the captured line endings.
  const parts = body.split(/(\r\n?|\n)/);
  parts[lineIndex * 2] = parts[lineIndex * 2].replace(
    /\[[ xX]\]/,
    isChecked ? '[x]' : '[ ]',
  );
  return parts.join('');
}

/** When `body` is `previousBody` plus a final line break, continues the last list, or ends it after an empty item. */
export function continueList(previousBody: string, body: string): string {
  if (body !== `${previousBody}\n`) {
    return body;
  }
  const lineStart = previousBody.lastIndexOf('\n') + 1;
  const match = /^(\s*[-*+] )(\[[ xX]\] )?(.*)$/.exec(
    previousBody.slice(lineStart),
  );
  if (!match) {
    return body;
  }
  const [, bullet, checkbox, text] = match;
  return text === ''
    ? `${previousBody.slice(0, lineStart)}\n`
    : body + bullet + (checkbox ? '[ ] ' : '');
}
