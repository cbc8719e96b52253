import { useQuery } from '@tanstack/react-query';
import { overlaySummary } from '../../../providers/pending-actions/overlay';
import { useOverlay } from '../../../providers/pending-actions/usePendingActions';
import { useApi } from '../../../providers/session/useSession';
import type { Schemas } from '../../../shared/api/schemas';
import { getInvoiceSummaryQuery } from '../api/invoiceQueries';

/** Returns the counts and totals with the pending actions applied, or undefined until they are loaded. */
export function useInvoiceSummary(companyId: string): Schemas['InvoiceSummary'] | undefined {
  const { data } = useQuery(getInvoiceSummaryQuery(useApi(), companyId));
  const overlay = useOverlay();
  return data && overlaySummary(data, companyId, overlay);
}
