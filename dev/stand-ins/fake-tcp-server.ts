import type { TcpListener, TcpServer } from '@/services/tcp-server';

/** Opens no socket. Its address is one that is reserved for documentation. */
export class FakeTcpServer implements TcpServer {
  wifiAddress: string | null = '192.0.2.23';
  isListening = false;

  async getWifiAddress(): Promise<string | null> {
    return this.wifiAddress;
  }

  async listen(): Promise<TcpListener> {
    this.isListening = true;
    return { port: 49152, close: () => (this.isListening = false) };
  }
}
