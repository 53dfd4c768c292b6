import { type StructuredPatch, structuredPatch } from 'diff';

const BLOCKING_TIMEOUT_MS = 50;
const TOTAL_TIMEOUT_MS = 20_000;

export interface TextDiff {
  /** Hunks in the unified format. */
  text: string;
  addedCount: number;
  removedCount: number;
}

/** Resolves to null when the texts differ too much to compare in time. Line endings are not differences. */
export async function computeDiff(
  original: string,
  changed: string,
  ignoreWhitespace: boolean,
): Promise<TextDiff | null> {
  const [left, right] = [original, changed].map(
    text =>
      text &&
      text
        .replace(/^\ufeff/, '')
        .replace(/\r\n?/g, '\n')
        .replace(/\n?$/, '\n'),
  );
  const options = { context: 3, ignoreWhitespace };
  // The callback mode keeps the screen responsive, but waits for a timer after each edit.
  const patch =
    structuredPatch('', '', left, right, '', '', {
      ...options,
      timeout: BLOCKING_TIMEOUT_MS,
    }) ??
    (await new Promise<StructuredPatch | undefined>(callback =>
      structuredPatch('', '', left, right, '', '', {
        ...options,
        timeout: TOTAL_TIMEOUT_MS,
        callback,
      }),
    ));
  if (!patch) {
    return null;
  }
  const lines = patch.hunks.flatMap(hunk => [
    `@@ -${hunk.oldStart},${hunk.oldLines} +${hunk.newStart},${hunk.newLines} @@`,
    ...hunk.lines,
  ]);
  const countLines = (prefix: string): number =>
    lines.filter(line => line.startsWith(prefix)).length;
  return {
    text: lines.join('\n'),
    addedCount: countLines('+'),
    removedCount: countLines('-'),
  };
}
