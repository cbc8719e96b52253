import type { Clock } from '../../infrastructure/time.js';
import type { Invite } from './schemas.js';
import type { InviteRow } from './tables.js';

export function getInviteStatus({ status, expiresAt }: InviteRow, clock: Clock): Invite['status'] {
  return status === 'pending' && expiresAt <= clock.now() ? 'expired' : status;
}
