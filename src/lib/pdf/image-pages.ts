import {
  concatTransformationMatrix,
  drawObject,
  PageSizes,
  type PDFDocument,
  popGraphicsState,
  pushGraphicsState,
} from '@cantoo/pdf-lib';
import { isJpeg, readJpegOrientation, stripJpegMetadata } from '../jpeg';

export interface PageLayout {
  /** `fit` gives each page the shape of its picture, without a margin. */
  pageSize: 'a4' | 'letter' | 'fit';
  orientation: 'auto' | 'portrait' | 'landscape';
}

const MARGIN_POINTS = 24;

/** For Exif orientations 1 to 8: the matrix that maps the stored image onto the upright unit square. */
const ORIENTATION_MATRICES = [
  [1, 0, 0, 1, 0, 0],
  [-1, 0, 0, 1, 1, 0],
  [-1, 0, 0, -1, 1, 1],
  [1, 0, 0, -1, 0, 1],
  [0, -1, -1, 0, 1, 1],
  [0, -1, 1, 0, 0, 1],
  [0, 1, 1, 0, 0, 0],
  [0, 1, -1, 0, 1, 0],
];

function getPageSize(
  { pageSize, orientation }: PageLayout,
  width: number,
  height: number,
): [number, number] {
  const [shortSide, longSide] =
    pageSize === 'letter' ? PageSizes.Letter : PageSizes.A4;
  if (pageSize === 'fit') {
    const scale = longSide / Math.max(width, height);
    return [width * scale, height * scale];
  }
  const isLandscape =
    orientation === 'auto' ? width > height : orientation === 'landscape';
  return isLandscape ? [longSide, shortSide] : [shortSide, longSide];
}

/** Adds a page with a JPEG or PNG, upright, at full quality and without its location. Rejects for other content. */
export async function addImagePage(
  pdf: PDFDocument,
  bytes: Uint8Array,
  layout: PageLayout,
): Promise<void> {
  const orientation = isJpeg(bytes) ? readJpegOrientation(bytes) : 1;
  const image = await (isJpeg(bytes)
    ? pdf.embedJpg(stripJpegMetadata(bytes))
    : pdf.embedPng(new Uint8Array(bytes)));
  // Releases the decoded pixels before the next picture is read.
  await image.embed();
  const [width, height] =
    orientation > 4 ? [image.height, image.width] : [image.width, image.height];
  const [pageWidth, pageHeight] = getPageSize(layout, width, height);
  const margin = layout.pageSize === 'fit' ? 0 : MARGIN_POINTS;
  const scale = Math.min(
    (pageWidth - 2 * margin) / width,
    (pageHeight - 2 * margin) / height,
  );
  const page = pdf.addPage([pageWidth, pageHeight]);
  const [a, b, c, d, e, f] = ORIENTATION_MATRICES[orientation - 1];
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(
      width * scale,
      0,
      0,
      height * scale,
      (pageWidth - width * scale) / 2,
      (pageHeight - height * scale) / 2,
    ),
    concatTransformationMatrix(a, b, c, d, e, f),
    drawObject(page.node.newXObject('Image', image.ref)),
    popGraphicsState(),
  );
}
