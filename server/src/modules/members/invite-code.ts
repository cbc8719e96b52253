import { randomInt } from 'node:crypto';

export const INVITE_CODE_LENGTH = 8;

/** Without the look-alikes 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
const ALPHABET = 'ACDEFGHJKMNPRTWXY34679';

export function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}
