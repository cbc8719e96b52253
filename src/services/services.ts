import type { BankLinkService } from './bankLinkService';
import type { DatePicker } from './datePicker';
import type { FileService } from './fileService';
import type { IdentityService } from './identityService';
import type { NetworkMonitor } from './networkMonitor';
import type { PdfViewer } from './pdfViewer';
import type { PushService } from './pushService';
import type { TokenStore } from './tokenStore';

/** Everything that an entry point passes to the app. */
export interface Services {
  apiUrl: string;
  bankLink: BankLinkService;
  files: FileService;
  identity: IdentityService;
  network: NetworkMonitor;
  push: PushService;
  tokenStore: TokenStore;
  DatePicker: DatePicker;
  PdfViewer: PdfViewer;
}
