import { createHash, randomBytes } from 'node:crypto';
import { request } from 'node:http';
import { createServer } from 'node:net';
import { createFileHeader } from '@/mini-apps/utilities/file-transfer/protocols/file-header';
import {
  LINK_LIFETIME_MS,
  openWifiLink,
} from '@/mini-apps/utilities/file-transfer/protocols/wifi-link';
import {
  createTestFile,
  createTestServices,
} from '../../dev/testing/create-test-services';
import { startListener } from './socket-listener';

const FILE = createTestFile("Zoë's plan.pdf", randomBytes(1_000_000));
let services;
let link;
let onComplete;

beforeEach(async () => {
  const tcpServer = {
    getWifiAddress: async () => '127.0.0.1',
    listen: (host, onConnection) =>
      startListener(createServer, host, onConnection),
  };
  services = { ...createTestServices(), tcpServer };
  onComplete = jest.fn();
  link = await openWifiLink(
    services,
    FILE,
    await createFileHeader(services, FILE),
    { onProgress() {}, onComplete },
  );
});
afterEach(() => link.close());

function sendRequest(url, options = {}) {
  return new Promise((resolve, reject) => {
    request(url, { agent: false, ...options }, async response =>
      resolve({
        status: response.statusCode,
        headers: response.headers,
        body: Buffer.concat(await response.toArray()),
      }),
    )
      .on('error', reject)
      .end();
  });
}

it('serves the Wi-Fi link to an HTTP client', async () => {
  expect((await sendRequest(link.url)).body.equals(FILE.bytes)).toBe(true);
});

it('names the file and its checksum', async () => {
  expect((await sendRequest(link.url)).headers).toMatchObject({
    'content-disposition': `attachment; filename="Zo__s plan.pdf"; filename*=UTF-8''Zo%C3%AB%27s%20plan.pdf`,
    'repr-digest': `sha-256=:${createHash('sha256')
      .update(FILE.bytes)
      .digest('base64')}:`,
  });
});

it('does not count a HEAD request as a download', async () => {
  await sendRequest(link.url, { method: 'HEAD' });
  expect(onComplete).not.toHaveBeenCalled();
});

it.each([
  ['a wrong token', () => sendRequest(link.url.slice(0, -1))],
  ['another method', () => sendRequest(link.url, { method: 'DELETE' })],
  [
    'an oversized head',
    () => sendRequest(link.url, { headers: { cookie: 'x'.repeat(20_000) } }),
  ],
])('answers %s with 404', async (_name, sendBadRequest) => {
  expect((await sendBadRequest()).status).toBe(404);
});

it('answers 410 after the expiry', async () => {
  services.clock.setNow(
    new Date(services.clock.getNow().getTime() + LINK_LIFETIME_MS),
  );
  expect((await sendRequest(link.url)).status).toBe(410);
});

it('refuses connections after a close', async () => {
  link.close();
  await expect(sendRequest(link.url)).rejects.toMatchObject({
    code: 'ECONNREFUSED',
  });
});
