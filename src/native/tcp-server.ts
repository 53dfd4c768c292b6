import { NetInfoStateType, refresh } from '@react-native-community/netinfo';
import TcpSocket from 'react-native-tcp-socket';
import type { TcpServer } from '@/services/tcp-server';
import { startListener } from './socket-listener';

export const tcpServer: TcpServer = {
  async getWifiAddress() {
    const state = await refresh();
    const address =
      state.type === NetInfoStateType.wifi ? state.details.ipAddress : null;
    // `0.0.0.0` means that there is no address yet; listening on it would include the mobile network.
    return address && /^[1-9][\d.]+$/.test(address) ? address : null;
  },
  listen: (host, onConnection) =>
    startListener(
      onSocket => TcpSocket.createServer(onSocket as never),
      host,
      onConnection,
    ),
};
