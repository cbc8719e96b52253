import { getLocalDate } from '../../infrastructure/time.js';

/** Oldest first. */
export const RELEASE_NAMES = ['3.0.21', '3.1.0'] as const;

export type ReleaseName = (typeof RELEASE_NAMES)[number];

const MANDATORY_FROM: Record<ReleaseName, string> = {
  '3.0.21': '2026-08-17',
  '3.1.0': '2027-02-22',
};

/** Returns the release of Peppol BIS Billing that is mandatory on the Bratislava date of `receivedAt`. */
export function getReleaseForDate(receivedAt: Date): ReleaseName {
  const localDate = getLocalDate(receivedAt);
  return RELEASE_NAMES.findLast((name) => MANDATORY_FROM[name] <= localDate) ?? RELEASE_NAMES[0];
}
