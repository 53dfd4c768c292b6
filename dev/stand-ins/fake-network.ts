import { type AxiosAdapter, AxiosError } from 'axios';
import type { Network } from '@/services/network';

/** Adds an airplane mode to a transport. */
export class FakeNetwork implements Network {
  isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(
    private readonly transport: AxiosAdapter,
    readonly openSocket: Network['openSocket'],
  ) {}

  httpAdapter: AxiosAdapter = config =>
    this.isOnline
      ? this.transport(config)
      : Promise.reject(
          new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
        );

  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}
