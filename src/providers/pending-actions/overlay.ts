import type { InvoiceFilter, Schemas } from '../../shared/api/schemas';
import type { PendingAction } from './pendingActionStore';

type Invoice = Schemas['Invoice'];
type InvoiceDetail = Schemas['InvoiceDetail'];
type InvoiceLink = Schemas['InvoiceLink'];
type InvoiceSummary = Schemas['InvoiceSummary'];
type InvoiceListItem = Schemas['InvoicePage']['items'][number];

export interface Overlay {
  actions: PendingAction[];
  /** YYYY-MM-DD in Europe/Bratislava. */
  today: string;
}

interface ListScope {
  companyId: string;
  filter: InvoiceFilter;
  /** False for search results, because only the server can match a search term. */
  canInsertRows: boolean;
  hasNextPage: boolean;
}

const FILTER_PREDICATES: Record<InvoiceFilter, (item: InvoiceListItem) => boolean> = {
  all: () => true,
  unpaid: (item) => item.feeCharged && item.paymentStatus === 'unpaid',
  overdue: (item) => item.feeCharged && item.isOverdue,
  paid: (item) => item.feeCharged && item.paymentStatus === 'paid',
};

/** Returns `invoice` as it will be once the actions are stored; the same object when they do not change it. */
export function overlayInvoice<T extends Invoice>(invoice: T, { actions, today }: Overlay): T {
  const action = actions.findLast((candidate) => candidate.invoice.paymentGroupId === invoice.paymentGroupId);
  return action ? applyChange(invoice, action, today) : invoice;
}

/** Also updates the linked documents, because the warnings against paying twice depend on their status. */
export function overlayInvoiceDetail(invoice: InvoiceDetail, overlay: Overlay): InvoiceDetail {
  const changedInvoice = overlayInvoice(invoice, overlay);
  const overlayLink = (link: InvoiceLink): InvoiceLink => {
    const action = overlay.actions.findLast((candidate) => candidate.invoice.id === link.id);
    return action ? { ...link, paymentStatus: action.newStatus } : link;
  };

  return {
    ...changedInvoice,
    paidByEmail: changedInvoice === invoice ? invoice.paidByEmail : null,
    duplicates: invoice.duplicates.map(overlayLink),
    corrections: invoice.corrections.map(overlayLink),
    correctedInvoice: invoice.correctedInvoice && overlayLink(invoice.correctedInvoice),
  };
}

/** Returns the same object when `invoice` already has newStatus. */
export function applyChange<T extends Invoice>(
  invoice: T,
  action: Pick<PendingAction, 'newStatus' | 'createdAt'>,
  today: string,
): T {
  if (action.newStatus === invoice.paymentStatus) return invoice;

  const isPaid = action.newStatus === 'paid';
  return {
    ...invoice,
    paymentStatus: action.newStatus,
    paidAt: isPaid ? new Date(action.createdAt).toISOString() : null,
    paidBy: null,
    isOverdue: !isPaid && invoice.dueDate !== null && invoice.dueDate < today,
  };
}

/** Updates the loaded rows, removes those that leave the filter and inserts those that enter it. */
export function overlayList(items: InvoiceListItem[], scope: ListScope, overlay: Overlay): InvoiceListItem[] {
  if (overlay.actions.length === 0) return items;

  return [...items, ...getMissingInvoices(items, scope, overlay.actions)]
    .map((item) => (item.feeCharged ? overlayInvoice(item, overlay) : item))
    .filter(FILTER_PREDICATES[scope.filter])
    .sort(compareNewestFirst);
}

export function overlaySummary(summary: InvoiceSummary, companyId: string, overlay: Overlay): InvoiceSummary {
  return overlay.actions
    .filter((action) => action.invoice.companyId === companyId)
    .reduce((result, action) => {
      const changedInvoice = applyChange(action.invoice, action, overlay.today);
      if (changedInvoice === action.invoice) return result;
      return action.newStatus === 'paid'
        ? addToSummary(result, action.invoice, -1)
        : addToSummary(result, changedInvoice, 1);
    }, summary);
}

/** An invoice beyond the loaded pages arrives with its own page. */
function getMissingInvoices(items: InvoiceListItem[], scope: ListScope, actions: PendingAction[]): Invoice[] {
  if (!scope.canInsertRows) return [];
  const loadedIds = new Set(items.map(({ id }) => id));
  const lastItem = scope.hasNextPage ? items.at(-1) : undefined;
  const invoicesById = new Map(actions.map(({ invoice }) => [invoice.id, invoice]));

  return [...invoicesById.values()].filter(
    (invoice) =>
      invoice.companyId === scope.companyId &&
      !loadedIds.has(invoice.id) &&
      (!lastItem || compareNewestFirst(invoice, lastItem) < 0),
  );
}

/** The server's order: (receivedAt, id) descending. */
function compareNewestFirst(first: InvoiceListItem, second: InvoiceListItem): number {
  return first.receivedAt + first.id > second.receivedAt + second.id ? -1 : 1;
}

function addToSummary(summary: InvoiceSummary, unpaidInvoice: Invoice, sign: 1 | -1): InvoiceSummary {
  const { currency, payableCents, isOverdue } = unpaidInvoice;
  // The summary may already include the same change by a colleague; the refetch after the write corrects that.
  const applyDelta = (value: number, amount: number): number => Math.max(0, value + sign * amount);
  const amountCents = payableCents ?? 0;
  const isNewCurrency = currency !== null && summary.totals.every((total) => total.currency !== currency);
  const totals = isNewCurrency ? [...summary.totals, { currency, unpaidCents: 0, overdueCents: 0 }] : summary.totals;

  return {
    ...summary,
    unpaidCount: applyDelta(summary.unpaidCount, 1),
    overdueCount: applyDelta(summary.overdueCount, isOverdue ? 1 : 0),
    totals: totals.map((total) =>
      total.currency === currency
        ? {
            currency,
            unpaidCents: applyDelta(total.unpaidCents, amountCents),
            overdueCents: applyDelta(total.overdueCents, isOverdue ? amountCents : 0),
          }
        : total,
    ),
  };
}
