import { registerRootComponent } from 'expo';
import { DeviceDatePicker } from '../../src/adapters/DeviceDatePicker';
import { deviceFileService } from '../../src/adapters/deviceFileService';
import { createDeviceNetworkMonitor } from '../../src/adapters/deviceNetworkMonitor';
import { DevicePdfViewer } from '../../src/adapters/DevicePdfViewer';
import { deviceTokenStore } from '../../src/adapters/deviceTokenStore';
import { addOfflineSwitch } from '../fakes/addOfflineSwitch';
import { DevApp } from '../fakes/DevApp';
import { API_URL } from '../fakes/devSettings';
import { fakeBankLinkService } from '../fakes/fakeBankLinkService';
import { fakeIdentityService } from '../fakes/fakeIdentityService';
import { createFakePushService } from '../fakes/fakePushService';

// Only the services that need an account with Apple, Google or a bank are fakes.
const services = addOfflineSwitch({
  apiUrl: API_URL,
  bankLink: fakeBankLinkService,
  files: deviceFileService,
  identity: fakeIdentityService,
  network: createDeviceNetworkMonitor(),
  push: createFakePushService(),
  tokenStore: deviceTokenStore,
  DatePicker: DeviceDatePicker,
  PdfViewer: DevicePdfViewer,
});

registerRootComponent(() => <DevApp services={services} />);
