import { waitUnlessAborted } from '@/lib/abort';
import type { Bluetooth, PacketLink } from '@/services/bluetooth';

/** Two connected ends. `filterPacket` returns what arrives, or null to drop the packet. */
export function createLinkPair(
  filterPacket = (packet: Uint8Array): Uint8Array | null => packet,
): PacketLink[] {
  const ends: { onPacket?(packet: Uint8Array): void; onClose?(): void }[] = [
    {},
    {},
  ];
  return ends.map((end, index) => ({
    maxPacketBytes: 182,
    async sendPacket(packet) {
      const arrivedPacket = filterPacket(Uint8Array.from(packet));
      if (arrivedPacket) {
        setTimeout(() => ends[1 - index].onPacket?.(arrivedPacket), 1);
      }
    },
    onPacket: listener => (end.onPacket = listener),
    onClose: listener => (end.onClose = listener),
    close: () => setTimeout(() => ends[1 - index].onClose?.(), 1),
  }));
}

/** Connects an `acceptLink` call to an `openLink` call on the same instance. */
export class FakeBluetooth implements Bluetooth {
  private resolveWaiting?: (link: PacketLink) => void;

  acceptLink = (signal: AbortSignal): Promise<PacketLink> => {
    const link = new Promise<PacketLink>(resolve => {
      if (this.resolveWaiting) {
        const [first, second] = createLinkPair();
        this.resolveWaiting(first);
        resolve(second);
      } else {
        this.resolveWaiting = resolve;
      }
    });
    return waitUnlessAborted(link, signal).finally(
      () => (this.resolveWaiting = undefined),
    );
  };

  openLink = this.acceptLink;
}
