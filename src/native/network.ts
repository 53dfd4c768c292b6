import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Network } from '@/services/network';

// React Native's WebSocket takes headers in a third parameter, which the standard one lacks.
type NativeWebSocket = new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => WebSocket;

export const network: Network = {
  subscribeToConnectivity(listener) {
    // The reachability probe would contact a third party's host.
    configure({ reachabilityShouldRun: () => false });
    return addEventListener(state => listener(state.isConnected !== false));
  },
  openSocket(url, token, onMessage) {
    const socket = new (WebSocket as unknown as NativeWebSocket)(url, null, {
      headers: { Authorization: `Bearer ${token}` },
    });
    socket.onmessage = event => onMessage(event.data);
    return () => socket.close();
  },
};
