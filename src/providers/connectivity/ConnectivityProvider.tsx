import { focusManager, onlineManager } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getLanguage } from '../../locales/i18n';
import { createHttpClient } from '../../shared/api/createHttpClient';
import { useServices } from '../services/useServices';
import { HttpClientContext } from './useHttpClient';

const HEALTH_CHECK_INTERVAL_MS = 5_000;

/** Drives TanStack Query's online and focus state from the phone and from the API's responses. */
export function ConnectivityProvider({ children }: PropsWithChildren): ReactElement {
  const { apiUrl, network } = useServices();
  const [hasNetwork, setHasNetwork] = useState(true);
  const [isServerReachable, setIsServerReachable] = useState(true);
  const [httpClient] = useState(() =>
    createHttpClient({
      apiUrl,
      getLanguage,
      onReachabilityChange: setIsServerReachable,
    }),
  );

  useEffect(
    () =>
      network.subscribe((isConnected) => {
        setHasNetwork(isConnected);
        if (isConnected) setIsServerReachable(true);
      }),
    [network],
  );

  useEffect(() => {
    onlineManager.setOnline(hasNetwork && isServerReachable);
  }, [hasNetwork, isServerReachable]);

  useEffect(() => {
    if (!hasNetwork || isServerReachable) return;
    // The client reports the outcome through onReachabilityChange.
    const checkHealth = () => httpClient.get('/health').catch(() => undefined);
    const timer = setInterval(checkHealth, HEALTH_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [httpClient, hasNetwork, isServerReachable]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  return <HttpClientContext value={httpClient}>{children}</HttpClientContext>;
}
