import { screen } from '@testing-library/react-native';
import { createTestFile } from '../../../../dev/testing/create-test-services';
import {
  pressButton,
  renderApp,
  typeText,
} from '../../../../dev/testing/render-app';

const path = 'apps/json-formatter';

it('minifies pasted text', async () => {
  const { clipboard } = await renderApp({ path });
  clipboard.text = '{ "a": 1.0 }';
  await pressButton('Paste');
  await pressButton('Minify', 'radio');
  expect(screen.getByLabelText('Output')).toHaveTextContent('{"a":1.0}');
});

it('names the line and column of an error', async () => {
  await renderApp({ path });
  await typeText('Input', '{\n"a" 1}');
  expect(screen.getByText(/^Line 2, column 5/)).toBeOnTheScreen();
});

it.each([
  ['is not UTF-8', Buffer.from('"é"', 'latin1'), /isn't UTF-8/],
  ['is above 5 MB', Buffer.alloc(5 * 1024 * 1024 + 1), /5 MB limit/],
])('keeps the input when a file %s', async (_name, content, message) => {
  const { filePicker } = await renderApp({ path });
  await typeText('Input', '[1]');
  filePicker.nextFiles = [createTestFile('data.json', content)];
  await pressButton('Open file');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Input')).toHaveDisplayValue('[1]');
});

it('shares a long result whole, as a file', async () => {
  const { clipboard, sharing } = await renderApp({ path });
  clipboard.text = JSON.stringify('a'.repeat(100_000));
  await pressButton('Paste');
  await pressButton('Share');
  expect(sharing.shareFiles.mock.calls[0][0][0].sizeBytes).toBe(100_002);
});
