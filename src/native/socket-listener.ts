import type { TcpConnection, TcpListener } from '@/services/tcp-server';

const IDLE_TIMEOUT_MS = 30_000;

/** The part of Node's `net` API that react-native-tcp-socket shares. */
interface Socket {
  on(
    event: 'data' | 'error' | 'close',
    listener: (data: Uint8Array) => void,
  ): unknown;
  setTimeout(timeoutMs: number, listener: () => void): unknown;
  write(
    bytes: Uint8Array,
    encoding: undefined,
    callback: (error?: Error | null) => void,
  ): unknown;
  end(): unknown;
  destroy(): unknown;
}

interface Server {
  on(event: 'error', listener: (error: Error) => void): unknown;
  listen(
    options: { host: string; port: number },
    callback: () => void,
  ): unknown;
  address(): unknown;
  close(): unknown;
}

function toConnection(socket: Socket): TcpConnection {
  let rejectWrite: ((error: Error) => void) | undefined;
  socket.setTimeout(IDLE_TIMEOUT_MS, () => socket.destroy());
  socket.on('error', () => socket.destroy());
  // react-native-tcp-socket never calls back a write that a close interrupts.
  socket.on('close', () =>
    rejectWrite?.(new Error('The socket closed during a write.')),
  );
  return {
    onData: listener => socket.on('data', listener),
    write: bytes =>
      new Promise((resolve, reject) => {
        rejectWrite = reject;
        socket.write(bytes, undefined, error =>
          error ? reject(error) : resolve(),
        );
      }),
    end: () => socket.end(),
  };
}

export function startListener(
  createServer: (onSocket: (socket: Socket) => void) => Server,
  host: string,
  onConnection: (connection: TcpConnection) => void,
): Promise<TcpListener> {
  const sockets = new Set<Socket>();
  const server = createServer(socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    onConnection(toConnection(socket));
  });
  const close = (): void => {
    sockets.forEach(socket => socket.destroy());
    server.close();
  };
  return new Promise((resolve, reject) => {
    server.on('error', reject);
    server.listen({ host, port: 0 }, () =>
      resolve({ port: (server.address() as { port: number }).port, close }),
    );
  });
}
