import type { InvoiceFilter } from './schemas';

const getCompanyKey = (companyId: string) => ['company', companyId] as const;
const getInvoicesKey = (companyId: string) => [...getCompanyKey(companyId), 'invoices'] as const;
const getWalletKey = (companyId: string) => [...getCompanyKey(companyId), 'wallet'] as const;

/** All data of a company is under getCompanyKey, so one call invalidates or erases it. */
export const queryKeys = {
  getUserKey: () => ['user'] as const,
  getCompaniesKey: () => ['companies'] as const,
  getPushPermissionKey: () => ['pushPermission'] as const,
  getServiceInfoKey: () => ['serviceInfo'] as const,
  getReceivedInvitesKey: () => ['receivedInvites'] as const,
  getInvoiceCountsKey: () => ['invoiceCounts'] as const,

  getCompanyKey,
  getMembersKey: (companyId: string) => [...getCompanyKey(companyId), 'members'] as const,
  getInvitesKey: (companyId: string) => [...getCompanyKey(companyId), 'invites'] as const,

  getInvoicesKey,
  getInvoiceListsKey: (companyId: string) => [...getInvoicesKey(companyId), 'list'] as const,
  getInvoiceListKey: (companyId: string, filter: InvoiceFilter, search = '') =>
    [...getInvoicesKey(companyId), 'list', filter, search] as const,
  getInvoiceSummaryKey: (companyId: string) => [...getInvoicesKey(companyId), 'summary'] as const,
  getInvoiceKey: (companyId: string, invoiceId: string) => [...getInvoicesKey(companyId), 'detail', invoiceId] as const,
  getInvoiceFieldsKey: (companyId: string, invoiceId: string) =>
    [...getInvoicesKey(companyId), 'fields', invoiceId] as const,
  getInvoicePdfKey: (companyId: string, invoiceId: string) => [...getCompanyKey(companyId), 'pdf', invoiceId] as const,
  getOpenedPaymentKey: () => ['openedPayment'] as const,

  getWalletKey,
  getTransactionsKey: (companyId: string) => [...getWalletKey(companyId), 'transactions'] as const,
  getTopUpsKey: (companyId: string) => [...getWalletKey(companyId), 'topUps'] as const,
  getTopUpKey: (companyId: string, topUpId: string) => [...getWalletKey(companyId), 'topUp', topUpId] as const,

  getExportSummaryKey: (companyId: string, queryString: string) =>
    [...getCompanyKey(companyId), 'exportSummary', queryString] as const,
};
