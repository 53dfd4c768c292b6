/** Builds a PDF from pages of others, with their bookmarks, links, form fields and layers. */
import {
  type PDFDict,
  PDFBool,
  PDFDocument,
  PDFHexString,
  PDFName,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { type TaskControl, yieldControl } from '../batches';
import { type Bookmark, copyBookmarks, writeBookmarks } from './bookmarks';
import { getDict, getValue, listItems, toDict, toText } from './objects';
import { savePdf } from './open-pdf';
import { PageCopier } from './page-copier';

export interface PageSelection {
  pdf: PDFDocument;
  /** All pages when omitted. */
  pageIndices?: number[];
}

function ensureDict(parent: PDFDict, key: string): PDFDict {
  const dict = getDict(parent, key) ?? parent.context.obj({});
  parent.set(PDFName.of(key), dict);
  return dict;
}

function appendItems(dict: PDFDict, key: string, items: PDFObject[]): void {
  dict.set(
    PDFName.of(key),
    dict.context.obj([...listItems(dict, key), ...items]),
  );
}

/** Fields of the same name share one value, so a name that an earlier document uses gets a suffix. */
function copyForm(copier: PageCopier): void {
  const { catalog, context } = copier.target;
  const sourceForm = getDict(copier.source.catalog, 'AcroForm');
  const fieldRefs = listItems(sourceForm, 'Fields')
    .map(field => copier.copyObject(field))
    .filter(ref => toDict(context, ref));
  if (fieldRefs.length === 0) {
    return;
  }
  const form = ensureDict(catalog, 'AcroForm');
  const getFieldName = (ref: PDFObject): string | undefined =>
    toText(getValue(toDict(context, ref), 'T'));
  const earlierNames = new Set(listItems(form, 'Fields').map(getFieldName));
  const usedNames = new Set([...earlierNames, ...fieldRefs.map(getFieldName)]);
  for (const ref of fieldRefs) {
    const field = toDict(context, ref)!;
    const name = getFieldName(ref);
    if (name !== undefined && earlierNames.has(name)) {
      let suffix = 2;
      while (usedNames.has(`${name}_${suffix}`)) {
        suffix++;
      }
      field.set(PDFName.of('T'), PDFHexString.fromText(`${name}_${suffix}`));
    }
    for (const key of ['DA', 'Q']) {
      const defaultValue = getValue(sourceForm, key);
      if (defaultValue && !getValue(field, key)) {
        field.set(PDFName.of(key), defaultValue);
      }
    }
  }
  appendItems(form, 'Fields', fieldRefs);
  const fonts = ensureDict(ensureDict(form, 'DR'), 'Font');
  for (const [name, font] of getDict(
    getDict(sourceForm, 'DR'),
    'Font',
  )?.entries() ?? []) {
    if (!fonts.has(name)) {
      fonts.set(name, copier.copyObject(font));
    }
  }
  if (getValue(sourceForm, 'NeedAppearances') === PDFBool.True) {
    form.set(PDFName.of('NeedAppearances'), PDFBool.True);
  }
}

/** Without its entry in the catalog, a hidden layer would become visible. */
function copyLayers(copier: PageCopier): void {
  const sourceLayers = getDict(copier.source.catalog, 'OCProperties');
  if (sourceLayers) {
    const layers = ensureDict(copier.target.catalog, 'OCProperties');
    const copyItems = (dict: PDFDict | undefined, key: string): PDFObject[] =>
      listItems(dict, key).map(item => copier.copyObject(item));
    appendItems(layers, 'OCGs', copyItems(sourceLayers, 'OCGs'));
    for (const key of ['OFF', 'Order', 'AS']) {
      appendItems(
        ensureDict(layers, 'D'),
        key,
        copyItems(getDict(sourceLayers, 'D'), key),
      );
    }
  }
}

export async function assemblePdf(
  selections: PageSelection[],
  control: TaskControl = {},
): Promise<Uint8Array> {
  const target = await PDFDocument.create({ updateMetadata: false });
  const bookmarks: Bookmark[] = [];
  for (const [
    index,
    { pdf, pageIndices = pdf.getPageIndices() },
  ] of selections.entries()) {
    await yieldControl(control, index / selections.length);
    const copier = new PageCopier(pdf, target, pageIndices);
    copier.copyPages();
    copyForm(copier);
    copyLayers(copier);
    bookmarks.push(...copyBookmarks(copier));
  }
  writeBookmarks(target, bookmarks);
  return savePdf(target);
}
