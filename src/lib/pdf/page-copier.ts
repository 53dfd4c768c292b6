import {
  PDFArray,
  PDFDict,
  type PDFDocument,
  PDFName,
  PDFNull,
  type PDFObject,
  PDFPage,
  PDFPageLeaf,
  PDFPageTree,
  PDFRawStream,
  PDFRef,
} from '@cantoo/pdf-lib';
import {
  getDict,
  getValue,
  listItems,
  readPageContent,
  toDict,
  toText,
} from './objects';

const INHERITED_KEYS = ['Resources', 'MediaBox', 'CropBox', 'Rotate'];

function readNamedDestinations({
  catalog,
  context,
}: PDFDocument): Map<string | undefined, PDFObject> {
  const destinations = new Map(
    (getDict(catalog, 'Dests')?.entries() ?? []).map(([name, value]) => [
      toText(name),
      value,
    ]),
  );
  const nodes = new Set([getDict(getDict(catalog, 'Names'), 'Dests')]);
  for (const node of nodes) {
    listItems(node, 'Kids').forEach(kid => nodes.add(toDict(context, kid)));
    const items = listItems(node, 'Names');
    for (let index = 0; index + 1 < items.length; index += 2) {
      destinations.set(toText(context.lookup(items[index])), items[index + 1]);
    }
  }
  return destinations;
}

/**
 * Copies some pages, and objects that refer to them, into another document.
 * Unlike pdf-lib's `copyPages`, a link or form field never pulls in a page that was left out.
 */
export class PageCopier {
  private readonly copiedRefs = new Map<PDFRef, PDFRef>();
  private readonly pendingRefs: PDFRef[] = [];
  private readonly excludedRefs = new Set<PDFObject>();
  private readonly namedDestinations;
  private readonly isPartial: boolean;

  constructor(
    readonly source: PDFDocument,
    readonly target: PDFDocument,
    private readonly pageIndices: number[],
  ) {
    const pages = source.getPages();
    this.namedDestinations = readNamedDestinations(source);
    pageIndices.forEach(index =>
      this.copiedRefs.set(pages[index].ref, target.context.nextRef()),
    );
    this.isPartial = this.copiedRefs.size < pages.length;
    if (this.isPartial) {
      const annotations = new Set(
        pageIndices.flatMap(index => listItems(pages[index].node, 'Annots')),
      );
      listItems(getDict(source.catalog, 'AcroForm'), 'Fields').forEach(field =>
        this.excludeUnusedFields(field, annotations, new Set()),
      );
    }
  }

  /** Appends the pages to the target. */
  copyPages(): void {
    const pages = this.source.getPages();
    const { context } = this.target;
    for (const index of this.pageIndices) {
      const page = this.detachPage(pages[index].node);
      const node = PDFPageLeaf.fromMapWithContext(
        (this.copyObject(page) as PDFDict).asMap(),
        context,
        false,
      );
      const reservedRef = this.copiedRefs.get(pages[index].ref)!;
      const ref = context.lookup(reservedRef) ? context.nextRef() : reservedRef;
      context.assign(ref, node);
      this.target.addPage(PDFPage.of(node, ref, this.target));
    }
  }

  copyObject(object: PDFObject): PDFObject {
    const copy = this.copyDirect(object);
    for (let ref = this.pendingRefs.pop(); ref; ref = this.pendingRefs.pop()) {
      this.target.context.assign(
        this.copiedRefs.get(ref)!,
        this.copyDirect(this.source.context.lookup(ref)!),
      );
    }
    return copy;
  }

  /** Returns an explicit destination, or null when its page was left out. Names could collide between documents. */
  copyDestination(object: PDFObject | undefined): PDFObject {
    const { context } = this.source;
    const value = context.lookup(object);
    const named =
      value instanceof PDFArray
        ? value
        : context.lookup(this.namedDestinations.get(toText(value)));
    const destination = named instanceof PDFDict ? getValue(named, 'D') : named;
    return destination instanceof PDFArray &&
      this.copiedRefs.has(destination.get(0) as PDFRef)
      ? this.copyDirect(destination)
      : PDFNull;
  }

  /** Returns whether `field` has a widget among `annotations`. */
  private excludeUnusedFields(
    field: PDFObject,
    annotations: Set<PDFObject>,
    visited: Set<PDFObject>,
  ): boolean {
    visited.add(field);
    const usedKids = listItems(
      toDict(this.source.context, field),
      'Kids',
    ).filter(
      kid =>
        !visited.has(kid) &&
        this.excludeUnusedFields(kid, annotations, visited),
    );
    const isUsed = usedKids.length > 0 || annotations.has(field);
    if (!isUsed) {
      this.excludedRefs.add(field);
    }
    return isUsed;
  }

  private detachPage(page: PDFPageLeaf): PDFDict {
    const detached = PDFDict.fromMapWithContext(page.asMap(), page.context);
    for (const key of INHERITED_KEYS.map(PDFName.of)) {
      const value = page.getInheritableAttribute(key);
      if (value) {
        detached.set(key, value);
      }
    }
    ['Parent', 'B', 'StructParents'].forEach(key =>
      detached.delete(PDFName.of(key)),
    );
    if (this.isPartial) {
      this.removeUnusedXObjects(detached);
    }
    return detached;
  }

  /** Some producers give all pages one resource dictionary, which holds every page's pictures. */
  private removeUnusedXObjects(page: PDFDict): void {
    const resources = getDict(page, 'Resources')?.clone();
    const entries = getDict(resources, 'XObject')?.entries() ?? [];
    if (!resources || entries.length === 0) {
      return;
    }
    const drawnNames = new Set(
      [...readPageContent(page).matchAll(/\/([^\s/[\]<>()]+)\s+Do/g)].map(
        ([, name]) => PDFName.of(name),
      ),
    );
    const usedEntries = entries.filter(([name]) => drawnNames.has(name));
    const inheritsResources = usedEntries.some(([, ref]) => {
      const xObject = page.context.lookup(ref);
      return (
        xObject instanceof PDFRawStream &&
        toText(getValue(xObject.dict, 'Subtype')) === 'Form' &&
        !getDict(xObject.dict, 'Resources')
      );
    });
    if (!inheritsResources) {
      resources.set(
        PDFName.of('XObject'),
        PDFDict.fromMapWithContext(new Map(usedEntries), page.context),
      );
      page.set(PDFName.of('Resources'), resources);
    }
  }

  private copyRef(ref: PDFRef): PDFObject {
    if (!this.copiedRefs.has(ref)) {
      const object = this.source.context.lookup(ref);
      if (
        !object ||
        object instanceof PDFPageLeaf ||
        object instanceof PDFPageTree ||
        object === this.source.catalog ||
        this.excludedRefs.has(ref)
      ) {
        return PDFNull;
      }
      this.copiedRefs.set(ref, this.target.context.nextRef());
      this.pendingRefs.push(ref);
    }
    return this.copiedRefs.get(ref)!;
  }

  private copyDict(dict: PDFDict): PDFDict {
    const copy = this.target.context.obj({});
    const destinationKey = PDFName.of(
      toText(getValue(dict, 'S')) === 'GoTo' ? 'D' : 'Dest',
    );
    for (const [key, value] of dict.entries()) {
      const copiedValue =
        key === destinationKey
          ? this.copyDestination(value)
          : this.copyDirect(value);
      if (copiedValue !== PDFNull) {
        copy.set(key, copiedValue);
      }
    }
    return copy;
  }

  private copyDirect(object: PDFObject): PDFObject {
    if (object instanceof PDFRef) {
      return this.copyRef(object);
    }
    if (object instanceof PDFDict) {
      return this.copyDict(object);
    }
    if (object instanceof PDFArray) {
      return this.target.context.obj(
        object
          .asArray()
          .filter(item => !this.excludedRefs.has(item))
          .map(item => this.copyDirect(item)),
      );
    }
    return object instanceof PDFRawStream
      ? PDFRawStream.of(this.copyDict(object.dict), object.contents)
      : object;
  }
}
