import {
  type PDFDict,
  type PDFDocument,
  PDFName,
  type PDFObject,
  PDFRawStream,
} from '@cantoo/pdf-lib';
import {
  decodeStreamText,
  getDict,
  getNumber,
  getValue,
  listItems,
  readPageContent,
  toText,
} from './objects';

/** The linear part of a transformation matrix. */
type Matrix = number[];

const MAX_FORM_DEPTH = 8;
const TOKEN_PATTERN = /\((?:\\[\s\S]|[^\\()])*\)|%[^\r\n]*|\/?[^\s/()[\]<>%]+/g;

function multiplyMatrices([a, b, c, d]: Matrix, [e, f, g, h]: Matrix): Matrix {
  return [a * e + b * g, a * f + b * h, c * e + d * g, c * f + d * h];
}

/** Returns the largest size, in points, at which the pages draw each image. */
export function measureImagePlacements(
  pdf: PDFDocument,
): Map<PDFObject, { width: number; height: number }> {
  const sizes = new Map<PDFObject, { width: number; height: number }>();

  function scanContent(
    content: string,
    resources: PDFDict | undefined,
    initialMatrix: Matrix,
    depth: number,
  ): void {
    const xObjects = getDict(resources, 'XObject');
    const tokens = content.match(TOKEN_PATTERN) ?? [];
    const savedMatrices: Matrix[] = [];
    let matrix = initialMatrix;
    tokens.forEach((token, index) => {
      if (token === 'q') {
        savedMatrices.push(matrix);
      } else if (token === 'Q') {
        matrix = savedMatrices.pop() ?? matrix;
      } else if (token === 'cm') {
        matrix = multiplyMatrices(
          tokens.slice(index - 6, index - 2).map(Number),
          matrix,
        );
      } else if (token === 'Do') {
        const xObject = getValue(xObjects, tokens[index - 1]?.slice(1) ?? '');
        if (!(xObject instanceof PDFRawStream)) {
          return;
        }
        if (toText(getValue(xObject.dict, 'Subtype')) === 'Image') {
          const { width = 0, height = 0 } = sizes.get(xObject) ?? {};
          sizes.set(xObject, {
            width: Math.max(width, Math.hypot(matrix[0], matrix[1])),
            height: Math.max(height, Math.hypot(matrix[2], matrix[3])),
          });
        } else if (
          depth < MAX_FORM_DEPTH &&
          getDict(getDict(xObject.dict, 'Resources'), 'XObject') !== xObjects
        ) {
          const formMatrix = listItems(xObject.dict, 'Matrix').map(item =>
            Number(String(item)),
          );
          scanContent(
            decodeStreamText(xObject),
            getDict(xObject.dict, 'Resources'),
            formMatrix.length ? multiplyMatrices(formMatrix, matrix) : matrix,
            depth + 1,
          );
        }
      }
    });
  }

  for (const { node } of pdf.getPages()) {
    const resources = pdf.context.lookup(
      node.getInheritableAttribute(PDFName.of('Resources')),
    ) as PDFDict | undefined;
    if (getDict(resources, 'XObject')?.keys().length) {
      const unit = getNumber(node, 'UserUnit') ?? 1;
      scanContent(readPageContent(node), resources, [unit, 0, 0, unit], 0);
    }
  }
  return sizes;
}
