import { PDFDocument, PDFName, PDFString } from '@cantoo/pdf-lib';
import { PNG } from 'pngjs';
import { decode } from 'jpeg-js';
import {
  createNumberedPdf,
  createPhoto,
  createPhotoPdf,
} from '../../../dev/sample-data/documents';
import { jsImageEncoder } from '../../../dev/stand-ins/js-image-encoder';
import { inspectPdf, runQpdf } from '../../../dev/testing/qpdf';
import { assemblePdf } from './assemble-pdf';
import { compressPdf } from './compress-pdf';
import { addImagePage } from './image-pages';
import { openPdf, savePdf } from './open-pdf';

const PHOTO = createPhoto(800, 600);

/** Two pages, each with a filled field. The bookmark and a link on page 1 lead to page 2 by name. */
async function createForm(value) {
  const pdf = await PDFDocument.load(await createNumberedPdf(2));
  const { context, catalog } = pdf;
  const pages = pdf.getPages();
  pages.forEach((page, index) => {
    const field = pdf.getForm().createTextField(`person.field${index}`);
    field.setText(`${value}${index}`);
    field.addToPage(page);
  });
  const name = PDFString.of('end');
  catalog.set(
    PDFName.of('Names'),
    context.obj({ Dests: { Names: [name, [pages[1].ref, 'Fit']] } }),
  );
  pages[0].node.addAnnot(
    context.register(
      context.obj({
        Subtype: 'Link',
        Rect: [0, 0, 9, 9],
        Dest: [pages[1].ref, 'Fit'],
      }),
    ),
  );
  const item = context.register(
    context.obj({
      Title: PDFString.of(`${value} \\) a\\\\`),
      A: { S: 'GoTo', D: name },
    }),
  );
  catalog.set(
    PDFName.of('Outlines'),
    context.register(context.obj({ First: item, Last: item })),
  );
  return pdf.save();
}

async function mergeFiles(...files) {
  return assemblePdf(
    await Promise.all(files.map(async file => ({ pdf: await openPdf(file) }))),
  );
}

async function listPageNumbers(bytes) {
  inspectPdf(bytes);
  return (await openPdf(bytes)).getPages().map(page => page.getWidth() - 500);
}

function compressFile(bytes, level = 'balanced') {
  return compressPdf(bytes, { level, encodeJpeg: jsImageEncoder.encodeJpeg });
}

describe('assemblePdf', () => {
  it('points each bookmark at its own page', async () => {
    const { outlines } = inspectPdf(
      await mergeFiles(await createForm('A'), await createForm('B')),
    );
    expect(outlines.map(item => [item.title, item.destpageposfrom1])).toEqual([
      ['A ) a\\', 2],
      ['B ) a\\', 4],
    ]);
  });

  it('keeps the values of fields with the same name apart', async () => {
    const { acroform } = inspectPdf(
      await mergeFiles(await createForm('A'), await createForm('B')),
    );
    expect(
      acroform.fields.map(field => `${field.fullname}=${field.value}`),
    ).toEqual([
      'person.field0=u:A0',
      'person.field1=u:A1',
      'person_2.field0=u:B0',
      'person_2.field1=u:B1',
    ]);
  });

  it('keeps the order and repeats of the selection', async () => {
    const pdf = await openPdf(await createNumberedPdf(4));
    expect(
      await listPageNumbers(
        await assemblePdf([{ pdf, pageIndices: [3, 0, 3] }]),
      ),
    ).toEqual([4, 1, 4]);
  });

  it('leaves nothing of an unselected page in the file', async () => {
    const bytes = await assemblePdf([
      { pdf: await openPdf(await createForm('A')), pageIndices: [0] },
    ]);
    expect(JSON.stringify(inspectPdf(bytes))).not.toMatch(/502|field1|u:A1/);
  });

  it('leaves out the pictures of other pages in shared resources', async () => {
    const pdf = await openPdf(await createPhotoPdf([PHOTO]));
    const { node } = pdf.addPage();
    node.set(PDFName.of('Resources'), pdf.getPage(0).node.Resources());
    expect(
      (await assemblePdf([{ pdf, pageIndices: [1] }])).length,
    ).toBeLessThan(2000);
  });

  it('works without TextDecoder', async () => {
    const bytes = await createForm('A');
    const { TextDecoder } = global;
    delete global.TextDecoder;
    try {
      jest.resetModules();
      const pdf = await require('./open-pdf').openPdf(bytes);
      expect(
        (await require('./assemble-pdf').assemblePdf([{ pdf }])).length,
      ).toBeGreaterThan(0);
    } finally {
      global.TextDecoder = TextDecoder;
    }
  });
});

describe('openPdf', () => {
  const encryptFile = (bytes, password, options = ['256']) =>
    runQpdf(
      bytes,
      '--allow-weak-crypto',
      '--encrypt',
      password,
      'owner',
      ...options,
      '-',
    );

  it.each([undefined, 'wrong'])(
    'asks for the password when given %s',
    async password => {
      await expect(
        openPdf(
          encryptFile(await createForm('A'), 'pw', ['256', '--']),
          password,
        ),
      ).rejects.toThrow('pdf_password');
    },
  );

  it.each([
    ['pw', ['256', '--']],
    ['', ['128', '--use-aes=y', '--']],
    ['pw', ['128', '--', '--object-streams=disable']],
  ])(
    'decrypts a file with the password %j and %j',
    async (password, options) => {
      const pdf = await openPdf(
        encryptFile(await createForm('A'), password, options),
        password,
      );
      expect(inspectPdf(await assemblePdf([{ pdf }])).outlines[0].title).toBe(
        'A ) a\\',
      );
    },
  );

  it.each([
    ['an empty file', () => Buffer.alloc(0)],
    ['another format', () => PHOTO],
    ['a truncated file', bytes => bytes.subarray(0, bytes.length - 400)],
  ])('reports %s as damaged', async (_name, damageFile) => {
    await expect(
      openPdf(damageFile(await createNumberedPdf(3))),
    ).rejects.toThrow('pdf_damaged');
  });
});

describe('compressPdf', () => {
  it.each([
    ['light', 440],
    ['balanced', 300],
    ['strong', 192],
  ])(
    'scales a two-inch photo at level %s to %i pixels',
    async (level, expected) => {
      const { pages } = inspectPdf(
        await compressFile(await createPhotoPdf([PHOTO], 144), level),
      );
      expect(Math.abs(pages[0].images[0].width - expected)).toBeLessThanOrEqual(
        1,
      );
    },
  );

  it('re-encodes a losslessly stored photo', async () => {
    const pdf = await PDFDocument.create();
    const png = Object.assign(new PNG({ width: 800, height: 600 }), {
      data: decode(PHOTO).data,
    });
    await addImagePage(pdf, PNG.sync.write(png), {
      pageSize: 'a4',
      orientation: 'auto',
    });
    expect(
      inspectPdf(await compressFile(await savePdf(pdf))).pages[0].images[0]
        .filter,
    ).toEqual(['/DCTDecode']);
  });

  it('returns null instead of a file that is not smaller', async () => {
    const bytes = await mergeFiles(await createNumberedPdf(1));
    expect((await compressFile(bytes))?.length ?? 0).toBeLessThan(bytes.length);
  });

  it('writes a valid file from an encrypted one', async () => {
    const bytes = runQpdf(
      await createPhotoPdf([PHOTO], 144),
      '--encrypt',
      '',
      'owner',
      '256',
      '--',
      '-',
    );
    expect(inspectPdf(await compressFile(bytes)).pages).toHaveLength(1);
  });
});

describe('addImagePage', () => {
  const exif = Buffer.from(
    'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
    'hex',
  );
  const rotatedPhoto = Buffer.concat([
    PHOTO.subarray(0, 2),
    exif,
    PHOTO.subarray(2),
  ]);

  async function convertImage(image, orientation) {
    const pdf = await PDFDocument.create();
    await addImagePage(pdf, image, { pageSize: 'letter', orientation });
    return Buffer.from(await savePdf(pdf));
  }

  it.each(
    [
      ['a wide photo', PHOTO, 'auto', 792],
      ['a wide photo', PHOTO, 'portrait', 612],
      ['a photo that Exif turns upright', rotatedPhoto, 'auto', 612],
    ].map(([name, image, ...rest]) => [name, ...rest, image]),
  )('lays out %s as %s', async (_name, orientation, expected, image) => {
    expect(
      await listPageNumbers(await convertImage(image, orientation)),
    ).toEqual([expected - 500]);
  });

  it('removes Exif data', async () => {
    expect((await convertImage(rotatedPhoto, 'auto')).includes('Exif')).toBe(
      false,
    );
  });
});
