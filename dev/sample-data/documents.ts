/** Generated PDFs and pictures for tests, scenes and benchmarks. */
import { PDFDocument } from '@cantoo/pdf-lib';
import { encode } from 'jpeg-js';

/** A JPEG with gradients, texture and sensor-like noise. */
export function createPhoto(width: number, height: number, seed = 1): Buffer {
  const data = new Uint8Array(width * height * 4);
  let random = seed;
  for (let index = 0; index < width * height; index++) {
    const x = (index % width) / width;
    const y = index / width / height;
    random = (random * 48271) % 2147483647;
    const detail =
      25 * Math.sin(x * 300 * (1 + y) + seed) * Math.sin(y * 400 * (1 + x)) +
      (random % 24);
    for (let channel = 0; channel < 3; channel++) {
      data[index * 4 + channel] =
        115 +
        70 * Math.sin(x * (3 + channel) + y * 5 + seed * channel) +
        detail;
    }
  }
  return encode({ data, width, height }, 92).data;
}

/** Page n is 500 + n points wide, so that a test can tell the pages apart. */
export async function createNumberedPdf(pageCount: number): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    pdf
      .addPage([500 + pageNumber, 800])
      .drawText(`Page ${pageNumber}`, { x: 50, y: 700 });
  }
  return Buffer.from(await pdf.save());
}

/** One photo a page, drawn `drawnWidth` points wide. */
export async function createPhotoPdf(
  photos: Uint8Array[],
  drawnWidth = 540,
): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  for (const photo of photos) {
    const image = await pdf.embedJpg(new Uint8Array(photo));
    pdf.addPage().drawImage(image, {
      x: 27,
      y: 100,
      ...image.scale(drawnWidth / image.width),
    });
  }
  return Buffer.from(await pdf.save());
}
