import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { addOfflineSwitch } from '../fakes/addOfflineSwitch';
import { DevApp } from '../fakes/DevApp';
import { API_URL } from '../fakes/devSettings';
import { fakeBankLinkService } from '../fakes/fakeBankLinkService';
import { fakeIdentityService } from '../fakes/fakeIdentityService';
import { createFakePushService } from '../fakes/fakePushService';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileService } from './browserFileService';
import { browserNetworkMonitor } from './browserNetworkMonitor';
import { BrowserPdfViewer } from './BrowserPdfViewer';

const services = addOfflineSwitch({
  apiUrl: API_URL,
  bankLink: fakeBankLinkService,
  files: browserFileService,
  identity: fakeIdentityService,
  network: browserNetworkMonitor,
  push: createFakePushService(),
  // In a browser, AsyncStorage is localStorage.
  tokenStore: AsyncStorage,
  DatePicker: BrowserDatePicker,
  PdfViewer: BrowserPdfViewer,
});

registerRootComponent(() => <DevApp services={services} />);
