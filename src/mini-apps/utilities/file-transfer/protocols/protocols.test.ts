import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import { createLinkPair } from '../../../../../dev/stand-ins/fake-bluetooth';
import {
  createTestFile,
  createTestServices,
} from '../../../../../dev/testing/create-test-services';
import { receiveOverLink, sendOverLink } from './bluetooth-transfer';
import { createFileHeader, sanitizeFileName } from './file-header';
import { encodeFrames, FrameCollector } from './qr-frames';

const services = createTestServices();
const FILE = createTestFile('Grüße.bin', randomBytes(20_000));

function createLossFilter(lossRate, seed) {
  return packet => {
    seed = (seed * 48271) % 2147483647;
    return (seed % 1000) / 1000 < lossRate ? null : packet;
  };
}

describe('sanitizeFileName', () => {
  it.each([
    ['../../a.txt', 'a.txt'],
    ['C:\\x\\a.txt', 'a.txt'],
    ['..', 'file'],
    ['a\r\n\u202egpj.exe', 'agpj.exe'],
    ['Grüße 🎉.pdf', 'Grüße 🎉.pdf'],
  ])('turns %j into %j', (name, expected) => {
    expect(sanitizeFileName(name)).toBe(expected);
  });

  it('always returns one path segment', () => {
    const names = fc.string({
      unit: fc.constantFrom('.', '/', '\\', ' ', 'a', '\0'),
    });
    fc.assert(
      fc.property(names, name =>
        /^[^./\\][^/\\]*$/.test(sanitizeFileName(name)),
      ),
      { seed: 1 },
    );
  });
});

describe('Bluetooth', () => {
  async function transferFile({
    file = FILE,
    headerChanges,
    filterPacket,
    isRefused,
  } = {}) {
    const header = {
      ...(await createFileHeader(services, file)),
      ...headerChanges,
    };
    const [senderLink, receiverLink] = createLinkPair(filterPacket);
    const codes = [];
    const receiverController = new AbortController();
    const control = {
      signal: new AbortController().signal,
      confirmCode: async code => codes.push(code),
      onProgress() {},
    };
    const refusal = {
      signal: receiverController.signal,
      confirmCode: () => new Promise(() => receiverController.abort()),
    };
    jest.useFakeTimers();
    const outcomes = Promise.allSettled([
      sendOverLink(services, senderLink, file, header, control),
      receiveOverLink(services, receiverLink, {
        ...control,
        ...(isRefused && refusal),
      }),
    ]);
    await jest.runAllTimersAsync();
    jest.useRealTimers();
    const [sent, received] = await outcomes;
    return {
      codes,
      sendError: sent.reason?.message,
      receiveError: received.reason?.message,
      file: received.value?.file,
    };
  }

  it.each([1, 2, 3])(
    'completes over a link that drops 25%% of packets (seed %i)',
    async seed => {
      const { file, sendError } = await transferFile({
        filterPacket: createLossFilter(0.25, seed),
      });
      expect([sendError, file.name, file.bytes.equals(FILE.bytes)]).toEqual([
        undefined,
        FILE.name,
        true,
      ]);
    },
  );

  it('sends an empty file', async () => {
    expect(
      (await transferFile({ file: createTestFile('a', '') })).file.sizeBytes,
    ).toBe(0);
  });

  it('shows the same code on both phones', async () => {
    const { codes } = await transferFile();
    expect(codes).toEqual([expect.stringMatching(/^\d{6}$/), codes[0]]);
  });

  it('sends neither name nor content in the clear', async () => {
    const packets = [];
    await transferFile({
      file: createTestFile('secret.txt', 'secret'.repeat(99)),
      filterPacket: packet => packets.push(packet) && packet,
    });
    expect(Buffer.concat(packets).includes('secret')).toBe(false);
  });

  it('sends no part of the file when the receiver refuses the code', async () => {
    let byteCount = 0;
    const { sendError } = await transferFile({
      isRefused: true,
      filterPacket: packet => (byteCount += packet.length) && packet,
    });
    expect([sendError, byteCount < 250]).toEqual(['link_lost', true]);
  });

  it('fails on both phones when the link goes silent', async () => {
    let packetCount = 0;
    expect(
      await transferFile({
        filterPacket: packet => (packetCount++ < 40 ? packet : null),
      }),
    ).toMatchObject({ sendError: 'link_lost', receiveError: 'link_lost' });
  });

  it('rejects an altered packet', async () => {
    expect(
      (
        await transferFile({
          filterPacket: packet =>
            packet.length === 182 ? packet.fill(0, 100) : packet,
        })
      ).receiveError,
    ).toBe('corrupt');
  });

  it.each([{ sha256: '00' }, { sizeBytes: 1e12 }, { name: null }])(
    'rejects the header %j',
    async headerChanges => {
      expect((await transferFile({ headerChanges })).receiveError).toBe(
        'corrupt',
      );
    },
  );

  it('keeps a received name inside its directory', async () => {
    expect(
      (await transferFile({ headerChanges: { name: '../../sundry.db' } })).file
        .name,
    ).toBe('sundry.db');
  });
});

describe('QR frames', () => {
  it('completes when the camera misses 40% of the frames', async () => {
    const frames = encodeFrames(
      await createFileHeader(services, FILE),
      FILE.bytes,
    );
    const filterFrame = createLossFilter(0.4, 1);
    const collector = new FrameCollector();
    for (let index = 17; collector.progress < 1; index++) {
      collector.addFrame(
        filterFrame(frames[index % frames.length]) ?? 'https://example.com',
      );
    }
    expect(
      (await collector.writeFile(services)).file.bytes.equals(FILE.bytes),
    ).toBe(true);
  });

  it('rejects content that differs from the checksum', async () => {
    const collector = new FrameCollector();
    encodeFrames(
      await createFileHeader(services, FILE),
      randomBytes(20_000),
    ).forEach(frame => collector.addFrame(frame));
    await expect(collector.writeFile(services)).rejects.toThrow('corrupt');
  });
});
