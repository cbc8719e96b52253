import type { Services } from '../services/services';
import { createDeviceBankLinkService } from './deviceBankLinkService';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceFileService } from './deviceFileService';
import { createDeviceNetworkMonitor } from './deviceNetworkMonitor';
import { DevicePdfViewer } from './DevicePdfViewer';
import { createDevicePushService } from './devicePushService';
import type { DeviceSettings } from './deviceSettings';
import { deviceTokenStore } from './deviceTokenStore';
import { createDeviceIdentityService } from './identity/deviceIdentityService';

export function createDeviceServices(settings: DeviceSettings): Services {
  return {
    apiUrl: settings.apiUrl,
    bankLink: createDeviceBankLinkService(),
    files: deviceFileService,
    identity: createDeviceIdentityService(settings),
    network: createDeviceNetworkMonitor(),
    push: createDevicePushService(),
    tokenStore: deviceTokenStore,
    DatePicker: DeviceDatePicker,
    PdfViewer: DevicePdfViewer,
  };
}
