import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useActiveCompany } from '../../../providers/active-company/useActiveCompany';
import { overlayInvoiceDetail } from '../../../providers/pending-actions/overlay';
import { useOverlay } from '../../../providers/pending-actions/usePendingActions';
import { useApi } from '../../../providers/session/useSession';
import { getInvoiceQuery } from '../api/invoiceQueries';
import type { InvoiceDetail } from '../invoiceTypes';

/** Returns the detail of an invoice of the active company, with the pending actions applied. */
export function useInvoice(invoiceId: string): UseQueryResult<InvoiceDetail> {
  const overlay = useOverlay();
  const select = useCallback((invoice: InvoiceDetail) => overlayInvoiceDetail(invoice, overlay), [overlay]);
  return useQuery({ ...getInvoiceQuery(useApi(), useActiveCompany().id, invoiceId), select });
}
