import type { Schemas } from '../../shared/api/schemas';
import { getDaysFromToday } from '../../shared/format/dates';
import type { IconName } from '../../shared/ui/Icon';
import type { Tone } from '../../shared/ui/tones';

type TopUpSummary = Schemas['TopUpSummary'];

export const TOP_UP_POLL_INTERVAL_MS = 3_000;
const RECENT_DAY_COUNT = 30;

export const TOP_UP_STATUS_STYLES: Record<TopUpSummary['status'], { tone: Tone; icon: IconName }> = {
  awaiting: { tone: 'info', icon: 'time-outline' },
  credited: { tone: 'success', icon: 'checkmark' },
  cancelled: { tone: 'neutral', icon: 'close' },
  expired: { tone: 'neutral', icon: 'hourglass-outline' },
};

/** A top-up whose payment is reported as sent offers no way to pay, so that it is not paid twice. */
export function isTopUpPayable({ status, claim }: TopUpSummary): boolean {
  return status === 'awaiting' && claim?.status !== 'open';
}

export function isTopUpInProgress({ status, claim }: TopUpSummary): boolean {
  return status === 'awaiting' || claim?.status === 'open';
}

/** A cancelled or expired top-up has no transaction that leads to it, but its payment may still need resolving. */
export function isRecentlyAbandoned(topUp: TopUpSummary): boolean {
  const isRecent = getDaysFromToday(topUp.createdAt) >= -RECENT_DAY_COUNT;
  return isRecent && topUp.status !== 'credited' && !isTopUpInProgress(topUp);
}

/** True while part of the amount has not arrived, or a report is open that the user may want to correct. */
export function canReportPayment({ amountCents, creditedCents, claim }: TopUpSummary): boolean {
  return creditedCents < amountCents || claim?.status === 'open';
}
