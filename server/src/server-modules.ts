import { companiesModule } from './modules/companies/module.js';
import { companyClosureModule } from './modules/company-closure/module.js';
import { walletModule } from './modules/wallet/module.js';
import { exportsModule } from './modules/exports/module.js';
import { invoicesModule } from './modules/invoices/module.js';
import { notificationsModule } from './modules/notifications/module.js';
import type { ServerModule } from './server-module.js';

export const SERVER_MODULES: ServerModule[] = [
  notificationsModule,
  invoicesModule,
  exportsModule,
  walletModule,
  companiesModule,
  companyClosureModule,
];
