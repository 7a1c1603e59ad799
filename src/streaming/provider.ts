import type { ConnectionState, StreamingClient, StreamingResult } from './types';

/** One streaming service's client and connection. */
export type Provider = {
  client: StreamingClient;
  hasLibraryAccess: boolean;
  getState(): ConnectionState;
  connect(): Promise<StreamingResult<void>>;
  disconnect(): Promise<StreamingResult<void>>;
};
