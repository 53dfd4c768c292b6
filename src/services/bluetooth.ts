/** A connection that may drop packets, but does not alter them. */
export interface PacketLink {
  maxPacketBytes: number;
  sendPacket(packet: Uint8Array): Promise<void>;
  onPacket(listener: (packet: Uint8Array) => void): void;
  onClose(listener: () => void): void;
  close(): void;
}

/**
 * Bluetooth LE between two phones. Needs the Bluetooth permission.
 * Both methods reject with `bluetooth_off` or `bluetooth_unsupported`, and with `cancelled` after an abort.
 */
export interface Bluetooth {
  /** Advertises until a phone connects. */
  acceptLink(signal: AbortSignal): Promise<PacketLink>;
  /** Connects to the first phone that advertises. */
  openLink(signal: AbortSignal): Promise<PacketLink>;
}
