import {
  ParseSpeeds,
  PDFArray,
  type PDFContext,
  PDFDict,
  PDFDocument,
  PDFHexString,
  PDFInvalidObject,
  type PDFObject,
  PDFRawStream,
  PDFString,
} from '@cantoo/pdf-lib';
import { Buffer } from 'buffer';
import { AppError } from '../errors';
import {
  collectReachableRefs,
  decodeStreamText,
  getNumber,
  getValue,
  listChildren,
  listItems,
  toText,
} from './objects';

function isTruncated(bytes: Uint8Array): boolean {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  return buffer.lastIndexOf('%%EOF') <= buffer.lastIndexOf('endobj');
}

/** pdf-lib skips what it cannot parse, which would give blank or missing pages. */
function isComplete(pdf: PDFDocument): boolean {
  const { context } = pdf;
  const pages = pdf.getPages();
  return (
    pages.length > 0 &&
    pages.length >= (getNumber(pdf.catalog.Pages(), 'Count') ?? 0) &&
    pages.every(({ node }) =>
      listItems(node, 'Contents').every(item => context.lookup(item)),
    ) &&
    ![...collectReachableRefs(context)].some(
      ref => context.lookup(ref) instanceof PDFInvalidObject,
    )
  );
}

function convertStringsToHex(object: PDFObject): PDFObject {
  if (object instanceof PDFString) {
    return PDFHexString.of(
      Buffer.from(object.asString(), 'latin1').toString('hex'),
    );
  }
  if (object instanceof PDFDict) {
    object
      .entries()
      .forEach(([key, value]) => object.set(key, convertStringsToHex(value)));
  } else if (object instanceof PDFArray) {
    object
      .asArray()
      .forEach((value, index) => object.set(index, convertStringsToHex(value)));
  } else {
    listChildren(object).forEach(convertStringsToHex);
  }
  return object;
}

/**
 * pdf-lib leaves a decrypted literal string unescaped, so a parenthesis or backslash in it would corrupt the output.
 * Strings inside object streams are not encrypted one by one, and are intact.
 */
function repairDecryptedStrings(context: PDFContext): void {
  const objects = context.enumerateIndirectObjects();
  const packedNumbers = new Set(
    objects.flatMap(([, object]) =>
      object instanceof PDFRawStream &&
      toText(getValue(object.dict, 'Type')) === 'ObjStm'
        ? decodeStreamText(object)
            .slice(0, getNumber(object.dict, 'First'))
            .trim()
            .split(/\s+/)
            .filter((_, index) => index % 2 === 0)
            .map(Number)
        : [],
    ),
  );
  for (const [ref, object] of objects) {
    if (!packedNumbers.has(ref.objectNumber)) {
      context.assign(ref, convertStringsToHex(object));
    }
  }
}

/** Rejects with `pdf_password` when `password` does not open the file, and otherwise with `pdf_damaged`. */
export async function openPdf(
  bytes: Uint8Array,
  password = '',
): Promise<PDFDocument> {
  try {
    if (!isTruncated(bytes)) {
      const pdf = await PDFDocument.load(bytes, {
        password,
        updateMetadata: false,
        preserveXFA: true,
        parseSpeed: ParseSpeeds.Medium,
      });
      if (pdf.context.isDecrypted) {
        repairDecryptedStrings(pdf.context);
      }
      if (isComplete(pdf)) {
        return pdf;
      }
    }
  } catch (error) {
    // pdf-lib has no error class for a missing or wrong password.
    if (/password/i.test(String(error))) {
      throw new AppError('pdf_password');
    }
  }
  throw new AppError('pdf_damaged');
}

export function savePdf(pdf: PDFDocument): Promise<Uint8Array> {
  return pdf.save({ updateFieldAppearances: false, objectsPerTick: 500 });
}
