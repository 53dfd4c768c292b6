import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Returns qpdf's output. Throws on an error or a warning. */
export function runQpdf(bytes, ...args) {
  const directory = mkdtempSync(path.join(tmpdir(), 'sundry-qpdf-'));
  try {
    writeFileSync(path.join(directory, 'input.pdf'), bytes);
    return execFileSync('qpdf', ['input.pdf', ...args], {
      cwd: directory,
      maxBuffer: 2 ** 28,
    });
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Runs `qpdf --check`, then returns qpdf's view of the pages, outlines and form. */
export function inspectPdf(bytes) {
  runQpdf(bytes, '--check');
  return JSON.parse(runQpdf(bytes, '--json').toString());
}
