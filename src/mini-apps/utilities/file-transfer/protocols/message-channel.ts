/** Ordered, complete messages over a link that drops packets: go-back-N with cumulative acknowledgements. */
import { Buffer } from 'buffer';
import { AppError } from '@/lib/errors';
import type { PacketLink } from '@/services/bluetooth';

/** A packet is its type, a sequence number, the count of segments received so far and a payload. */
const PACKET_TYPES = {
  segment: 0,
  lastSegment: 1,
  acknowledgement: 2,
  close: 3,
};
const HEADER_BYTES = 9;
const WINDOW_SIZE = 12;
const RETRANSMIT_MS = 300;
const MAX_RETRANSMIT_COUNT = 40;
/** Long enough for two people to compare their codes. */
const RECEIVE_TIMEOUT_MS = 120_000;
const MAX_BUFFERED_BYTES = 256 * 1024;
const CLOSE_DELAY_MS = 200;

/** Takes one `sendMessage` and one `receiveMessage` at a time. Both reject with `link_lost` when the peer is gone. */
export class MessageChannel {
  private acknowledgedCount = 0;
  private receivedCount = 0;
  private bufferedBytes = 0;
  private segments: Uint8Array[] = [];
  private readonly messages: Uint8Array[] = [];
  private readonly waiters = new Set<() => void>();
  private readonly lifetime = new AbortController();
  /** Aborts when either side has closed. */
  readonly closeSignal = this.lifetime.signal;

  constructor(private readonly link: PacketLink) {
    link.onPacket(packet => this.handlePacket(Buffer.from(packet)));
    link.onClose(() => this.close());
  }

  async sendMessage(message: Uint8Array): Promise<void> {
    const payloadBytes = this.link.maxPacketBytes - HEADER_BYTES;
    const firstSequence = this.acknowledgedCount;
    const endSequence =
      firstSequence + Math.max(1, Math.ceil(message.length / payloadBytes));
    let sequence = firstSequence;
    let retransmitCount = 0;
    while (this.acknowledgedCount < endSequence) {
      if (this.closeSignal.aborted || retransmitCount > MAX_RETRANSMIT_COUNT) {
        throw new AppError('link_lost');
      }
      const windowStart = this.acknowledgedCount;
      for (
        sequence = Math.max(sequence, windowStart);
        sequence < Math.min(endSequence, windowStart + WINDOW_SIZE);
        sequence++
      ) {
        const offset = (sequence - firstSequence) * payloadBytes;
        const type =
          sequence === endSequence - 1
            ? PACKET_TYPES.lastSegment
            : PACKET_TYPES.segment;
        await this.transmitPacket(
          type,
          sequence,
          message.subarray(offset, offset + payloadBytes),
        );
      }
      if (
        await this.waitUntil(
          () => this.acknowledgedCount > windowStart,
          RETRANSMIT_MS,
        )
      ) {
        retransmitCount = 0;
      } else {
        retransmitCount++;
        sequence = windowStart;
      }
    }
  }

  async receiveMessage(): Promise<Uint8Array> {
    if (
      !(await this.waitUntil(
        () => this.messages.length > 0,
        RECEIVE_TIMEOUT_MS,
      ))
    ) {
      throw new AppError('link_lost');
    }
    this.bufferedBytes -= this.messages[0].length;
    return this.messages.shift()!;
  }

  close(): void {
    if (!this.closeSignal.aborted) {
      this.lifetime.abort();
      this.waiters.forEach(checkCondition => checkCondition());
      // An iOS peripheral cannot disconnect its central, so the peer is told first.
      this.transmitPacket(PACKET_TYPES.close);
      setTimeout(() => this.link.close(), CLOSE_DELAY_MS);
    }
  }

  /** A failed write counts as a dropped packet. */
  private transmitPacket(
    type: number,
    sequence = 0,
    payload: Uint8Array = new Uint8Array(),
  ): Promise<void> {
    const packet = Buffer.concat([Buffer.alloc(HEADER_BYTES, type), payload]);
    packet.writeUInt32BE(sequence, 1);
    packet.writeUInt32BE(this.receivedCount, 5);
    return this.link.sendPacket(packet).catch(() => undefined);
  }

  private handlePacket(packet: Buffer): void {
    if (packet.length < HEADER_BYTES) {
      return;
    }
    const type = packet[0];
    const sequence = packet.readUInt32BE(1);
    this.acknowledgedCount = Math.max(
      this.acknowledgedCount,
      packet.readUInt32BE(5),
    );
    if (type === PACKET_TYPES.close) {
      this.close();
    } else if (type !== PACKET_TYPES.acknowledgement) {
      if (
        sequence === this.receivedCount &&
        this.bufferedBytes < MAX_BUFFERED_BYTES
      ) {
        this.receivedCount++;
        this.bufferedBytes += packet.length - HEADER_BYTES;
        this.segments.push(packet.subarray(HEADER_BYTES));
        if (type === PACKET_TYPES.lastSegment) {
          this.messages.push(Buffer.concat(this.segments));
          this.segments = [];
        }
      }
      this.transmitPacket(PACKET_TYPES.acknowledgement);
    }
    this.waiters.forEach(checkCondition => checkCondition());
  }

  /** Resolves to false after `timeoutMs` or a close. */
  private waitUntil(isMet: () => boolean, timeoutMs: number): Promise<boolean> {
    return new Promise(resolve => {
      const finishWait = (): void => {
        clearTimeout(timeout);
        this.waiters.delete(checkCondition);
        resolve(isMet());
      };
      const checkCondition = (): void => {
        if (isMet() || this.closeSignal.aborted) {
          finishWait();
        }
      };
      const timeout = setTimeout(finishWait, timeoutMs);
      this.waiters.add(checkCondition);
      checkCondition();
    });
  }
}
