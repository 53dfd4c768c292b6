/** Digits of 5 × 7 modules. Each row is a five-bit number. */
const GLYPHS = [
  [14, 17, 17, 17, 17, 17, 14],
  [4, 12, 4, 4, 4, 4, 14],
  [14, 17, 1, 2, 4, 8, 31],
  [30, 1, 1, 14, 1, 1, 30],
  [2, 6, 10, 18, 31, 2, 2],
  [31, 16, 30, 1, 1, 17, 14],
  [6, 8, 16, 30, 17, 17, 14],
  [31, 1, 2, 4, 8, 8, 8],
  [14, 17, 17, 14, 17, 17, 14],
  [14, 17, 17, 15, 1, 2, 12],
];

/** Returns module rows of `width`: a gap, then `digits` centered. */
export function drawDigits(digits: string, width: number): string[] {
  const rows = GLYPHS[0].map((_, rowIndex) =>
    [...digits]
      .map(digit =>
        GLYPHS[Number(digit)][rowIndex].toString(2).padStart(5, '0'),
      )
      .join('00'),
  );
  return ['', '', ...rows].map(row =>
    row.padStart(Math.floor((width + row.length) / 2), '0').padEnd(width, '0'),
  );
}
