import { useQuery } from '@tanstack/react-query';
import { overlaySummary } from '../../../providers/pending-actions/overlay';
import { useOverlay, usePendingActionQueue } from '../../../providers/pending-actions/usePendingActions';
import { useApi } from '../../../providers/session/useSession';
import type { Schemas } from '../../../shared/api/schemas';
import { getInvoiceSummaryQuery } from '../api/invoiceQueries';

interface InvoiceSummaryState {
  /** The counts and totals with the pending actions applied. */
  summary: Schemas['InvoiceSummary'] | undefined;
  isPending: boolean;
}

export function useInvoiceSummary(companyId: string): InvoiceSummaryState {
  const { data, isPending } = useQuery(getInvoiceSummaryQuery(useApi(), usePendingActionQueue(), companyId));
  const overlay = useOverlay();
  return { summary: data && overlaySummary(data, companyId, overlay), isPending };
}
