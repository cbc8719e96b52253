import { companiesModule } from './modules/companies/module.js';
import { companyClosureModule } from './modules/company-closure/module.js';
import { ingestionModule } from './modules/ingestion/module.js';
import { walletModule } from './modules/wallet/module.js';
import { exportsModule } from './modules/exports/module.js';
import { invoicesModule } from './modules/invoices/module.js';
import { notificationsModule } from './modules/notifications/module.js';
import { accountDeletionModule } from './modules/account-deletion/module.js';
import { membersModule } from './modules/members/module.js';
import { authModule } from './modules/auth/module.js';
import { usersModule } from './modules/users/module.js';
import type { ServerModule } from './server-module.js';

export const SERVER_MODULES: ServerModule[] = [
  usersModule,
  authModule,
  membersModule,
  accountDeletionModule,
  notificationsModule,
  invoicesModule,
  exportsModule,
  walletModule,
  companiesModule,
  companyClosureModule,
  ingestionModule,
];
