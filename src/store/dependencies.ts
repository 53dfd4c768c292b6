import type { AxiosInstance } from 'axios';
import type { Database } from '@/db/database';
import type { Services } from '@/services/services';

/** What endpoints, thunks and manifest contributions run against. */
export interface Dependencies {
  services: Services;
  database: Database;
  http: AxiosInstance;
  /** The session token is kept out of Redux. */
  credentials: { token: string | null };
}
