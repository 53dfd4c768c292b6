import { measureLatency, measureThroughput } from './measure';

const MEGABYTE = 1024 * 1024;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function runWithTimers(promise) {
  await jest.runAllTimersAsync();
  return promise;
}

/** One queue at `mbps`, plus a round trip of 30 ms. */
async function measureLink(mbps, arrivedFraction = 1) {
  const startTime = performance.now();
  let busyUntil = 0;
  let totalBytes = 0;
  const transferBytes = byteCount => {
    totalBytes += byteCount;
    busyUntil =
      Math.max(busyUntil, performance.now()) + (byteCount * 8) / 1000 / mbps;
    return new Promise(resolve =>
      setTimeout(
        () => resolve(byteCount * arrivedFraction),
        busyUntil - performance.now() + 30,
      ),
    );
  };
  const result = await runWithTimers(
    measureThroughput({
      transferBytes,
      maxRequestBytes: 4 * MEGABYTE,
      maxTotalBytes: 200 * MEGABYTE,
      onSpeed() {},
    }),
  );
  return { result, totalBytes, durationMs: performance.now() - startTime };
}

it.each([0.3, 5, 50, 900])(
  'measures a link of %d Mbps within 5%',
  async mbps => {
    expect(Math.abs((await measureLink(mbps)).result / mbps - 1)).toBeLessThan(
      0.05,
    );
  },
);

it('counts only the bytes that arrived', async () => {
  expect((await measureLink(20, 0.5)).result).toBeCloseTo(10, 0);
});

it('stops at the size limit on a fast link', async () => {
  expect((await measureLink(5000)).totalBytes).toBeLessThanOrEqual(
    200 * MEGABYTE,
  );
});

it('stops at the time limit on a slow link', async () => {
  expect((await measureLink(0.3)).durationMs).toBeLessThan(11_000);
});

it('leaves the first request out of ping and jitter', async () => {
  const delays = [500, 20, 30, 20, 30, 20, 30, 20, 30, 20];
  expect(
    await runWithTimers(
      measureLatency(
        () => new Promise(resolve => setTimeout(resolve, delays.shift())),
      ),
    ),
  ).toEqual({ pingMs: 20, jitterMs: 10 });
});
