/** Lenient readers for pdf-lib's object model. A value of another type counts as missing. */
import {
  decodePDFRawStream,
  PDFArray,
  type PDFContext,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNumber,
  type PDFObject,
  PDFRawStream,
  PDFRef,
  PDFStream,
  PDFString,
} from '@cantoo/pdf-lib';
import { Buffer } from 'buffer';

export function getValue(
  dict: PDFDict | undefined,
  key: string,
): PDFObject | undefined {
  return dict?.lookup(PDFName.of(key));
}

export function getDict(
  dict: PDFDict | undefined,
  key: string,
): PDFDict | undefined {
  const value = getValue(dict, key);
  return value instanceof PDFDict ? value : undefined;
}

export function getNumber(
  dict: PDFDict | undefined,
  key: string,
): number | undefined {
  const value = getValue(dict, key);
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

/** Returns an array's items, unresolved. A single value counts as an array of one. */
export function listItems(dict: PDFDict | undefined, key: string): PDFObject[] {
  const value = getValue(dict, key);
  if (value instanceof PDFArray) {
    return value.asArray();
  }
  return value ? [dict!.get(PDFName.of(key))!] : [];
}

export function toDict(
  context: PDFContext,
  object: PDFObject | undefined,
): PDFDict | undefined {
  const value = context.lookup(object);
  return value instanceof PDFDict ? value : undefined;
}

/** Decodes a name or a string. */
export function toText(object: PDFObject | undefined): string | undefined {
  return object instanceof PDFName ||
    object instanceof PDFString ||
    object instanceof PDFHexString
    ? object.decodeText()
    : undefined;
}

export function decodeStreamText(stream: PDFObject | undefined): string {
  return stream instanceof PDFRawStream
    ? Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1')
    : '';
}

export function readPageContent(page: PDFDict): string {
  return listItems(page, 'Contents')
    .map(item => decodeStreamText(page.context.lookup(item)))
    .join('\n');
}

export function listChildren(object: PDFObject | undefined): PDFObject[] {
  if (object instanceof PDFStream) {
    return [object.dict];
  }
  if (object instanceof PDFArray) {
    return object.asArray();
  }
  return object instanceof PDFDict ? object.values() : [];
}

/** Returns the indirect objects that the trailer reaches. */
export function collectReachableRefs(context: PDFContext): Set<PDFRef> {
  const refs = new Set<PDFRef>();
  const pending = [context.trailerInfo.Root, context.trailerInfo.Info];
  while (pending.length > 0) {
    const object = pending.pop();
    if (!(object instanceof PDFRef)) {
      listChildren(object).forEach(child => pending.push(child));
    } else if (!refs.has(object)) {
      refs.add(object);
      pending.push(context.lookup(object));
    }
  }
  return refs;
}
