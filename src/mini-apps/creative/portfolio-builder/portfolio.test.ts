import jpeg from 'jpeg-js';
import { PNG } from 'pngjs';
import {
  createTestContext,
  createTestFile,
} from '../../../../dev/testing/create-test-services';
import { toWebUrl } from './links';
import { THEMES } from './page/themes';
import { writeHtml } from './page/write-html';
import { deleteProject, getPortfolio, saveProject } from './repository';
import { stripMetadata } from './strip-metadata';

const PROJECT = {
  id: 'a',
  title: 'Poster',
  description: '',
  link: '',
  position: 0,
  images: [{ file: createTestFile('a.png', 'pixels', 'image/png') }],
};
const PHOTO = jpeg.encode({ width: 1, height: 1, data: Buffer.alloc(4) }).data;

async function createSavedProject() {
  const context = await createTestContext();
  await saveProject(context, PROJECT);
  return { context, project: (await getPortfolio(context)).projects[0] };
}

function createPhotoWithExif() {
  const exif = Buffer.concat([
    Buffer.from(
      'ffe1002845786966000049492a0008000000010012010300010000000600000000000000',
      'hex',
    ),
    Buffer.from('GPS-52'),
  ]);
  return Buffer.concat([PHOTO.subarray(0, 2), exif, PHOTO.subarray(2)]);
}

it('escapes markup in every text field', async () => {
  const { services } = await createTestContext();
  const text = '"><mark>&';
  const profile = {
    name: text,
    headline: text,
    about: text,
    email: text,
    link: `site.invalid/${text}`,
  };
  const file = await writeHtml(
    services.fileSystem,
    {
      profile,
      projects: [
        { ...PROJECT, title: text, description: text, link: profile.link },
      ],
    },
    THEMES.studio,
  );
  expect(file.bytes.toString()).not.toContain('<mark');
});

it.each([
  ['site.invalid/a', 'https://site.invalid/a'],
  ['mailto:a@site.invalid', null],
  ['data:text/html,a', null],
  ['my site', null],
])('reads the link %s as %s', (text, expectedUrl) => {
  expect(toWebUrl(text)).toBe(expectedUrl);
});

it('deletes the file of a removed image', async () => {
  const { context, project } = await createSavedProject();
  await saveProject(context, { ...project, images: [] });
  expect(context.services.fileSystem.storedFiles.size).toBe(0);
});

it('restores a deleted project with its images', async () => {
  const { context, project } = await createSavedProject();
  await saveProject(context, await deleteProject(context, project));
  expect(
    (await getPortfolio(context)).projects[0].images[0].file.bytes.toString(),
  ).toBe('pixels');
});

it('keeps only the orientation of Exif data', () => {
  const orientationSegment = Buffer.from(
    'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
    'hex',
  );
  expect([...stripMetadata(createPhotoWithExif()).bytes]).toEqual([
    ...PHOTO.subarray(0, 2),
    ...orientationSegment,
    ...PHOTO.subarray(2),
  ]);
});

it('leaves a PNG without metadata unchanged', () => {
  const png = PNG.sync.write(new PNG({ width: 2, height: 2 }));
  expect([...stripMetadata(png).bytes]).toEqual([...png]);
});

it.each([
  ['text', Buffer.from('hello')],
  ['a truncated JPEG', PHOTO.subarray(0, 30)],
])('refuses %s', (_name, bytes) => {
  expect(stripMetadata(bytes)).toBeNull();
});
