import { walletModule } from './modules/wallet/module.js';
import type { ServerModule } from './server-module.js';

export const SERVER_MODULES: ServerModule[] = [walletModule];
