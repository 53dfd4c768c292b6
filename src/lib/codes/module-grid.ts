import { encodePng } from '../png';

/** Rows of a code's modules, with its quiet zone. `1` is dark. */
export type ModuleGrid = string[];

export function addQuietZone(
  rows: string[],
  columnCount: number,
  rowCount: number,
): ModuleGrid {
  const margin = '0'.repeat(columnCount);
  const blankRows = Array(rowCount).fill('0'.repeat(rows[0].length));
  return [...blankRows, ...rows, ...blankRows].map(
    row => margin + row + margin,
  );
}

/** Draws each module as `scale` × `scale` pixels. */
export function encodeGridPng(grid: ModuleGrid, scale: number): Uint8Array {
  const width = grid[0].length * scale;
  const height = grid.length * scale;
  const pixels = new Uint8Array(width * height);
  grid.forEach((row, rowIndex) => {
    const line = Uint8Array.from({ length: width }, (_, x) =>
      row[Math.floor(x / scale)] === '1' ? 0 : 255,
    );
    for (let y = rowIndex * scale; y < (rowIndex + 1) * scale; y++) {
      pixels.set(line, y * width);
    }
  });
  return encodePng(pixels, { width, height, channelCount: 1 });
}
