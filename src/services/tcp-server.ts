export interface TcpConnection {
  onData(listener: (bytes: Uint8Array) => void): void;
  /** Resolves when the OS has taken the bytes. Rejects after the connection has closed. */
  write(bytes: Uint8Array): Promise<void>;
  /** Closes after the written bytes have been sent. */
  end(): void;
}

export interface TcpListener {
  port: number;
  /** Also drops the open connections. */
  close(): void;
}

export interface TcpServer {
  /** The phone's IPv4 address; null when it is not on Wi-Fi. */
  getWifiAddress(): Promise<string | null>;
  /** Listens on a free port of `host` only. */
  listen(
    host: string,
    onConnection: (connection: TcpConnection) => void,
  ): Promise<TcpListener>;
}
