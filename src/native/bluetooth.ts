import { Buffer } from 'buffer';
import once from 'lodash-es/once';
import { BleManager, type Device, State } from 'react-native-ble-plx';
import { waitUnlessAborted } from '@/lib/abort';
import { AppError, getErrorDetails } from '@/lib/errors';
import type { Bluetooth, PacketLink } from '@/services/bluetooth';
import BlePeripheral from './specs/NativeBlePeripheral';

const SERVICE_UUID = '6f1d5c40-8a3e-4b57-9c21-53756e647279';
const CHARACTERISTIC_UUID = '6f1d5c41-8a3e-4b57-9c21-53756e647279';
const ATT_HEADER_BYTES = 3;
const REQUESTED_MTU = 512;
const CONNECT_TIMEOUT_MS = 15_000;

// Creating the manager shows iOS's permission prompt.
const getManager = once(() => new BleManager());

async function requirePoweredOn(signal: AbortSignal): Promise<void> {
  let subscription: { remove(): void } | undefined;
  const settledState = new Promise<State>(resolve => {
    subscription = getManager().onStateChange(
      state =>
        state !== State.Unknown && state !== State.Resetting && resolve(state),
      true,
    );
  });
  const state = await waitUnlessAborted(settledState, signal).finally(() =>
    subscription?.remove(),
  );
  if (state !== State.PoweredOn) {
    throw new AppError(
      state === State.Unsupported ? 'bluetooth_unsupported' : 'bluetooth_off',
    );
  }
}

async function acceptLink(signal: AbortSignal): Promise<PacketLink> {
  await requirePoweredOn(signal);
  const subscriptions: { remove(): void }[] = [];
  const close = (): void => {
    subscriptions.forEach(subscription => subscription.remove());
    BlePeripheral.stop();
  };
  const connection = new Promise<number>((resolve, reject) => {
    subscriptions.push(BlePeripheral.onConnect(resolve));
    BlePeripheral.startAdvertising(SERVICE_UUID, CHARACTERISTIC_UUID).catch(
      () => reject(new AppError('bluetooth_unsupported')),
    );
  });
  try {
    return {
      maxPacketBytes: await waitUnlessAborted(connection, signal),
      sendPacket: async packet =>
        BlePeripheral.sendPacket(Buffer.from(packet).toString('base64')),
      onPacket: listener =>
        subscriptions.push(
          BlePeripheral.onPacket(base64 =>
            listener(Buffer.from(base64, 'base64')),
          ),
        ),
      onClose: listener =>
        subscriptions.push(BlePeripheral.onDisconnect(listener)),
      close,
    };
  } catch (error) {
    close();
    throw error;
  }
}

function findDevice(signal: AbortSignal): Promise<Device> {
  const manager = getManager();
  const device = new Promise<Device>((resolve, reject) => {
    manager
      .startDeviceScan([SERVICE_UUID], null, (error, found) =>
        found ? resolve(found) : reject(error),
      )
      .catch(reject);
  });
  return waitUnlessAborted(device, signal).finally(() =>
    manager.stopDeviceScan(),
  );
}

async function openLink(signal: AbortSignal): Promise<PacketLink> {
  await requirePoweredOn(signal);
  const device = await findDevice(signal);
  // This rejects when the device has already disconnected.
  const close = (): Promise<unknown> =>
    device.cancelConnection().catch(() => undefined);
  try {
    await waitUnlessAborted(
      device.connect({
        timeout: CONNECT_TIMEOUT_MS,
        requestMTU: REQUESTED_MTU,
      }),
      signal,
    );
    const { mtu } = await waitUnlessAborted(
      device.discoverAllServicesAndCharacteristics(),
      signal,
    );
    let packetListener: ((packet: Uint8Array) => void) | undefined;
    let closeListener: (() => void) | undefined;
    device.monitorCharacteristicForService(
      SERVICE_UUID,
      CHARACTERISTIC_UUID,
      (error, characteristic) =>
        error
          ? closeListener?.()
          : packetListener?.(
              Buffer.from(characteristic?.value ?? '', 'base64'),
            ),
    );
    return {
      maxPacketBytes: Math.min(mtu, REQUESTED_MTU) - ATT_HEADER_BYTES,
      async sendPacket(packet) {
        await device.writeCharacteristicWithoutResponseForService(
          SERVICE_UUID,
          CHARACTERISTIC_UUID,
          Buffer.from(packet).toString('base64'),
        );
      },
      onPacket: listener => (packetListener = listener),
      onClose: listener => (closeListener = listener),
      close,
    };
  } catch (error) {
    close();
    throw new AppError(
      getErrorDetails(error).code === 'cancelled' ? 'cancelled' : 'link_lost',
    );
  }
}

export const bluetooth: Bluetooth = { acceptLink, openLink };
