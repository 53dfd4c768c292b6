import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

/** A GATT server with one characteristic, for one central. react-native-ble-plx has only the central role. */
export interface Spec extends TurboModule {
  /** Rejects with the code `bluetooth_unsupported` when the phone cannot advertise. */
  startAdvertising(
    serviceUuid: string,
    characteristicUuid: string,
  ): Promise<void>;
  /** Notifies the central. The packet is dropped when the OS queue is full. */
  sendPacket(base64: string): void;
  stop(): void;
  /** A central has subscribed. Carries the largest packet, in bytes. */
  readonly onConnect: CodegenTypes.EventEmitter<number>;
  /** Carries Base64. */
  readonly onPacket: CodegenTypes.EventEmitter<string>;
  readonly onDisconnect: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BlePeripheral');
