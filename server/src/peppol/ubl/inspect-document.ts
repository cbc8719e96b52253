import type { Finding } from '../validation/evaluate-rules.js';
import type { ValidationResult } from '../validation/validate-document.js';
import type { XmlElement } from '../xml/xml-element.js';
import type { Inspection } from './inspection.js';
import { getPaymentDisabledReason } from './payment-disabled-reason.js';
import { readDocumentHeader } from './read-document.js';

/** Returns the stored values of `root`, an Invoice or CreditNote element. */
export function inspectDocument(root: XmlElement, validation: ValidationResult): Inspection {
  const document = readDocumentHeader(root);
  const { supplier, payment, totals } = document;

  function applySign(cents: number | null): number | null {
    // Subtraction, unlike negation, does not produce -0.
    return cents !== null && document.documentType === 'credit_note' ? 0 - cents : cents;
  }

  return {
    documentType: document.documentType,
    typeCode: document.typeCode,
    supplierName: supplier.name,
    supplierVat: supplier.vatId,
    supplierIco: supplier.ico,
    number: document.number,
    issueDate: document.issueDate,
    dueDate: document.dueDate,
    currency: document.currency,
    totalCents: applySign(totals.totalCents),
    payableCents: applySign(totals.payableCents),
    payeeName: payment.payeeName,
    iban: payment.iban,
    variableSymbol: payment.variableSymbol,
    specificSymbol: payment.specificSymbol,
    constantSymbol: payment.constantSymbol,
    paymentReference: payment.paymentReference,
    paymentDisabledReason: getPaymentDisabledReason(document),
    referencedInvoices: document.references.invoices,
    vatSubtotals: document.vatSubtotals.map((subtotal) => ({
      ...subtotal,
      taxableCents: applySign(subtotal.taxableCents),
      vatCents: applySign(subtotal.vatCents),
    })),
    attachments: document.attachments,
    validation: validation.status,
    findings: getDistinctFindings(validation.findings),
    unparseableReason: null,
  };
}

/** An ID is fatal if any of its findings is. */
function getDistinctFindings(findings: Finding[]): Finding[] {
  const findingsById = new Map<string, Finding>();
  for (const finding of findings) {
    if (findingsById.get(finding.id)?.flag !== 'fatal') findingsById.set(finding.id, finding);
  }
  return [...findingsById.values()];
}
