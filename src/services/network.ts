import type { AxiosAdapter } from 'axios';

export interface Network {
  /** Replaces axios's own transport. */
  httpAdapter?: AxiosAdapter;
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
  /** Opens a WebSocket with `token` as its bearer. Returns the function that closes it. */
  openSocket(
    url: string,
    token: string,
    onMessage: (data: string) => void,
  ): () => void;
}
