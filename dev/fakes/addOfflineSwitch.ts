import axios, { AxiosError } from 'axios';
import type { Services } from '../../src/services/services';
import { useDevSettings } from './devSettings';

const isOffline = () => useDevSettings.getState().isOffline;

/** Makes API calls and downloads fail, and the network appear lost, while the switch is on. */
export function addOfflineSwitch(services: Services): Services {
  const sendRequest = axios.getAdapter(axios.defaults.adapter);
  axios.defaults.adapter = (config) =>
    isOffline()
      ? Promise.reject(new AxiosError('isOffline is true', AxiosError.ERR_NETWORK, config))
      : sendRequest(config);

  return {
    ...services,
    files: {
      ...services.files,
      downloadFile: (request) =>
        isOffline() ? Promise.reject(new Error('isOffline is true')) : services.files.downloadFile(request),
    },
    network: {
      subscribe(listener) {
        let isConnected = true;
        const reportState = () => listener(isConnected && !isOffline());
        const unsubscribeSettings = useDevSettings.subscribe((settings, previousSettings) => {
          if (settings.isOffline !== previousSettings.isOffline) reportState();
        });
        const unsubscribeNetwork = services.network.subscribe((value) => {
          isConnected = value;
          reportState();
        });
        return () => {
          unsubscribeSettings();
          unsubscribeNetwork();
        };
      },
    },
  };
}
