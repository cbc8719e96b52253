import { app } from './app';
import { auth } from './auth';
import { common } from './common';
import { companies } from './companies';
import { exportTexts } from './export';
import { invoices } from './invoices';
import { members } from './members';
import { settings } from './settings';
import { wallet } from './wallet';

export const sk = { app, auth, common, companies, export: exportTexts, invoices, members, settings, wallet } as const;
