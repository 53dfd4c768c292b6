import {
  type PDFContext,
  type PDFDict,
  type PDFDocument,
  PDFName,
  PDFNull,
  PDFNumber,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { getDict, getValue, toText } from './objects';
import type { PageCopier } from './page-copier';

/** Its objects belong to the target document. */
export interface Bookmark {
  entries: Record<string, PDFObject>;
  children: Bookmark[];
}

/** Leaves out a bookmark whose page was not copied, unless one of its children stays. */
export function copyBookmarks(
  copier: PageCopier,
  parent = getDict(copier.source.catalog, 'Outlines'),
  visited = new Set<PDFDict>(),
): Bookmark[] {
  const bookmarks: Bookmark[] = [];
  for (
    let item = getDict(parent, 'First');
    item && !visited.has(item);
    item = getDict(item, 'Next')
  ) {
    visited.add(item);
    const action = getDict(item, 'A');
    const isExternal = !!action && toText(getValue(action, 'S')) !== 'GoTo';
    const target = isExternal
      ? copier.copyObject(action)
      : copier.copyDestination(getValue(item, 'Dest') ?? getValue(action, 'D'));
    const children = copyBookmarks(copier, item, visited);
    if (target !== PDFNull || children.length > 0) {
      const entries: Bookmark['entries'] = {
        [isExternal ? 'A' : 'Dest']: target,
      };
      for (const key of ['Title', 'C', 'F']) {
        entries[key] = copier.copyObject(getValue(item, key) ?? PDFNull);
      }
      bookmarks.push({ entries, children });
    }
  }
  return bookmarks;
}

function linkChildren(
  context: PDFContext,
  parent: PDFDict,
  parentRef: PDFRef,
  bookmarks: Bookmark[],
): void {
  const refs = bookmarks.map(() => context.nextRef());
  bookmarks.forEach(({ entries, children }, index) => {
    const item = context.obj({
      ...entries,
      Parent: parentRef,
      Prev: refs[index - 1],
      Next: refs[index + 1],
    });
    context.assign(refs[index], item);
    if (children.length > 0) {
      // A negative count means collapsed.
      item.set(PDFName.of('Count'), PDFNumber.of(-children.length));
      linkChildren(context, item, refs[index], children);
    }
  });
  parent.set(PDFName.of('First'), refs[0]);
  parent.set(PDFName.of('Last'), refs[refs.length - 1]);
}

export function writeBookmarks(
  { context, catalog }: PDFDocument,
  bookmarks: Bookmark[],
): void {
  if (bookmarks.length > 0) {
    const root = context.obj({ Type: 'Outlines', Count: bookmarks.length });
    const rootRef = context.register(root);
    linkChildren(context, root, rootRef, bookmarks);
    catalog.set(PDFName.of('Outlines'), rootRef);
  }
}
