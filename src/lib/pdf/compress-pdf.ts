import {
  decodePDFRawStream,
  JpegEmbedder,
  PDFArray,
  type PDFDict,
  PDFName,
  PDFNumber,
  PDFRawStream,
} from '@cantoo/pdf-lib';
import { type TaskControl, yieldControl } from '../batches';
import { stripJpegMetadata } from '../jpeg';
import { encodePng, wrapPngScanlines } from '../png';
import { measureImagePlacements } from './image-placements';
import {
  collectReachableRefs,
  getNumber,
  getValue,
  listItems,
  toDict,
  toText,
} from './objects';
import { openPdf, savePdf } from './open-pdf';

export const COMPRESSION_LEVELS = {
  light: { dpi: 220, quality: 80 },
  balanced: { dpi: 150, quality: 60 },
  strong: { dpi: 96, quality: 45 },
};
export type CompressionLevel = keyof typeof COMPRESSION_LEVELS;

/** Scales a JPEG or PNG to the given pixels. `quality` is from 0 to 100. */
export type EncodeJpeg = (
  image: Uint8Array,
  options: { width: number; height: number; quality: number },
) => Promise<Uint8Array>;

interface CompressOptions {
  level: CompressionLevel;
  password?: string;
  encodeJpeg: EncodeJpeg;
}

const MIN_IMAGE_BYTES = 10_000;
const POINTS_PER_INCH = 72;

/** Returns undefined for CMYK, indexed and spot colors, which an RGB encoder would change. */
function countChannels(image: PDFDict): 1 | 3 | undefined {
  const [family, parameters] = listItems(image, 'ColorSpace').map(item =>
    image.context.lookup(item),
  );
  const name = toText(family) ?? '';
  const count =
    name === 'ICCBased' && parameters instanceof PDFRawStream
      ? getNumber(parameters.dict, 'N')
      : { DeviceGray: 1, CalGray: 1, DeviceRGB: 3, CalRGB: 3 }[name];
  return count === 1 || count === 3 ? count : undefined;
}

/** Returns the image as a JPEG or PNG file, or undefined when re-encoding could change its look. */
function extractImage(
  stream: PDFRawStream,
  width: number,
  height: number,
): Uint8Array | undefined {
  const { dict, contents } = stream;
  const channelCount = countChannels(dict);
  const softMask = getValue(dict, 'SMask');
  const hasExactColors =
    getValue(dict, 'Mask') instanceof PDFArray ||
    listItems(dict, 'Decode').some(
      (item, index) => Number(String(item)) !== index % 2,
    ) ||
    (softMask instanceof PDFRawStream && getValue(softMask.dict, 'Matte'));
  if (
    !channelCount ||
    hasExactColors ||
    getNumber(dict, 'BitsPerComponent') !== 8
  ) {
    return undefined;
  }
  const filters = listItems(dict, 'Filter')
    .map(item => toText(dict.context.lookup(item)))
    .join();
  const parameters = toDict(dict.context, listItems(dict, 'DecodeParms')[0]);
  const predictor = getNumber(parameters, 'Predictor') ?? 1;
  if (
    filters === 'DCTDecode' &&
    getNumber(parameters, 'ColorTransform') !== 0
  ) {
    // A PDF viewer ignores the Exif orientation, but a platform decoder may apply it.
    return stripJpegMetadata(contents);
  }
  if (
    filters === 'FlateDecode' &&
    predictor >= 10 &&
    getNumber(parameters, 'Columns') === width
  ) {
    return wrapPngScanlines(contents, { width, height, channelCount });
  }
  if ((filters === 'FlateDecode' || filters === '') && predictor === 1) {
    return encodePng(
      decodePDFRawStream(stream).decode(),
      { width, height, channelCount },
      0,
    );
  }
  return undefined;
}

async function reencodeImage(
  stream: PDFRawStream,
  placement: { width: number; height: number },
  { level, encodeJpeg }: CompressOptions,
): Promise<PDFRawStream | undefined> {
  const { dpi, quality } = COMPRESSION_LEVELS[level];
  const width = getNumber(stream.dict, 'Width') ?? 0;
  const height = getNumber(stream.dict, 'Height') ?? 0;
  const scale = Math.min(
    1,
    (Math.max(placement.width / width, placement.height / height) * dpi) /
      POINTS_PER_INCH,
  );
  const image = scale > 0 && extractImage(stream, width, height);
  if (!image) {
    return undefined;
  }
  const jpeg = new Uint8Array(
    await encodeJpeg(image, {
      width: Math.ceil(width * scale),
      height: Math.ceil(height * scale),
      quality,
    }),
  );
  if (jpeg.length >= stream.contents.length * 0.9) {
    return undefined;
  }
  const header = await JpegEmbedder.for(jpeg);
  const dict = stream.dict.clone();
  dict.set(PDFName.of('Width'), PDFNumber.of(header.width));
  dict.set(PDFName.of('Height'), PDFNumber.of(header.height));
  dict.set(PDFName.of('Filter'), PDFName.of('DCTDecode'));
  if (countChannels(dict) !== (header.colorSpace === 'DeviceGray' ? 1 : 3)) {
    dict.set(PDFName.of('ColorSpace'), PDFName.of(header.colorSpace));
  }
  ['DecodeParms', 'Decode'].forEach(key => dict.delete(PDFName.of(key)));
  return PDFRawStream.of(dict, jpeg);
}

/** Re-encodes the pictures and leaves text and drawings as they are. Returns null unless the result is smaller. */
export async function compressPdf(
  bytes: Uint8Array,
  options: CompressOptions,
  control: TaskControl = {},
): Promise<Uint8Array | null> {
  const pdf = await openPdf(bytes, options.password);
  const { context } = pdf;
  const placements = measureImagePlacements(pdf);
  const reachableRefs = collectReachableRefs(context);
  let imageCount = 0;
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    const placement = placements.get(object);
    if (!reachableRefs.has(ref)) {
      context.delete(ref);
    } else if (
      placement &&
      object instanceof PDFRawStream &&
      object.contents.length >= MIN_IMAGE_BYTES
    ) {
      await yieldControl(control, imageCount++ / placements.size);
      // A picture that the platform cannot decode stays as it is.
      context.assign(
        ref,
        (await reencodeImage(object, placement, options).catch(
          () => undefined,
        )) ?? object,
      );
    }
  }
  const result = await savePdf(pdf);
  return result.length < bytes.length ? result : null;
}
