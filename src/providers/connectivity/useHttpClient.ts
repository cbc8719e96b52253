import type { AxiosInstance } from 'axios';
import { createContext } from 'react';
import { useRequiredContext } from '../useRequiredContext';

export const HttpClientContext = createContext<AxiosInstance | null>(null);

/** Returns the client without credentials, for the calls that precede a session. */
export function useHttpClient(): AxiosInstance {
  return useRequiredContext(HttpClientContext, 'HttpClientContext');
}
