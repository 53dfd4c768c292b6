import clamp from 'lodash-es/clamp';
import mean from 'lodash-es/mean';
import sortBy from 'lodash-es/sortBy';
import times from 'lodash-es/times';

const PING_COUNT = 9;
const STREAM_COUNT = 4;
const WARM_UP_MS = 1500;
const MEASURE_MS = 5000;
const TARGET_REQUEST_MS = 800;
export const MIN_REQUEST_BYTES = 16 * 1024;

export interface ThroughputOptions {
  /** Moves about `byteCount` bytes, a power of two. Resolves to the number that arrived. */
  transferBytes(byteCount: number): Promise<number>;
  maxRequestBytes: number;
  maxTotalBytes: number;
  onSpeed(mbps: number): void;
}

/** Ping is the median round trip; jitter is the mean difference between consecutive ones. */
export async function measureLatency(
  sendPing: () => Promise<unknown>,
): Promise<{ pingMs: number; jitterMs: number }> {
  // The first request also opens the connection.
  await sendPing();
  const durations: number[] = [];
  const deadline = performance.now() + MEASURE_MS;
  while (
    durations.length < 2 ||
    (durations.length < PING_COUNT && performance.now() < deadline)
  ) {
    const startTime = performance.now();
    await sendPing();
    durations.push(performance.now() - startTime);
  }
  return {
    pingMs: sortBy(durations)[Math.floor(durations.length / 2)],
    jitterMs: mean(
      durations
        .slice(1)
        .map((duration, index) => Math.abs(duration - durations[index])),
    ),
  };
}

/** Returns megabits per second. Only finished requests count, so buffered or refused bytes cannot inflate it. */
export async function measureThroughput({
  transferBytes,
  maxRequestBytes,
  maxTotalBytes,
  onSpeed,
}: ThroughputOptions): Promise<number> {
  let requestBytes = MIN_REQUEST_BYTES;

  async function runStreams(
    durationMs: number,
    maxBytes: number,
  ): Promise<number> {
    const startTime = performance.now();
    let requestedBytes = 0;
    let arrivedBytes = 0;
    const computeMbps = (): number =>
      (arrivedBytes * 8) / 1000 / Math.max(1, performance.now() - startTime);
    await Promise.all(
      times(STREAM_COUNT, async () => {
        while (
          performance.now() - startTime < durationMs &&
          requestedBytes + requestBytes <= maxBytes
        ) {
          const byteCount = requestBytes;
          const requestTime = performance.now();
          requestedBytes += byteCount;
          const arrivedCount = await transferBytes(byteCount);
          arrivedBytes += arrivedCount;
          const growth = Math.min(
            4,
            TARGET_REQUEST_MS / Math.max(1, performance.now() - requestTime),
          );
          requestBytes = clamp(
            byteCount * 2 ** Math.round(Math.log2(growth)),
            MIN_REQUEST_BYTES,
            maxRequestBytes,
          );
          onSpeed(computeMbps());
        }
      }),
    );
    return computeMbps();
  }

  // The warm-up opens the connections, passes TCP slow start and finds the request size.
  await runStreams(WARM_UP_MS, maxTotalBytes * 0.2);
  return runStreams(MEASURE_MS, maxTotalBytes * 0.8);
}
