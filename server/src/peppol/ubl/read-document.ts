import type { XmlElement } from '../xml/xml-element.js';
import type { Attachment, AttachmentMetadata, DocumentFields, DocumentHeader } from './document-fields.js';
import { readAttachments } from './read-attachments.js';
import { readLines } from './read-lines.js';
import { readAddress, readParty } from './read-party.js';
import { readPayment } from './read-payment.js';
import { readReferences } from './read-references.js';
import { readAllowanceCharges, readTotals, readVatSubtotals } from './read-totals.js';
import {
  findFirst,
  findText,
  readCode,
  readCurrency,
  readDate,
  readIdentifier,
  readName,
  readNotes,
  readPeriod,
} from './read-values.js';

/** UNCL 1001 codes of the self-billed invoice, credit note and debit note. */
const SELF_BILLING_TYPE_CODES = ['389', '261', '527'];

/** `root` is an Invoice or CreditNote element. */
export function readDocumentFields(root: XmlElement): DocumentFields {
  return { ...readDocumentHeader(root), ...readLines(root) };
}

/** Reads everything except the lines, which are not stored. */
export function readDocumentHeader(root: XmlElement): DocumentHeader {
  const typeCode = readCode(root, `cbc:${root.name}TypeCode`);
  const number = readIdentifier(root, 'cbc:ID');
  const currency = readCurrency(root, 'cbc:DocumentCurrencyCode');
  const supplier = readParty(findFirst(root, 'cac:AccountingSupplierParty/cac:Party'));
  const taxRepresentative = findFirst(root, 'cac:TaxRepresentativeParty');

  return {
    documentType: root.name === 'CreditNote' ? 'credit_note' : 'invoice',
    typeCode,
    isSelfBilled: SELF_BILLING_TYPE_CODES.includes(typeCode ?? '') || hasSelfBillingProfile(root),
    number,
    issueDate: readDate(root, 'cbc:IssueDate'),
    dueDate: readDate(root, 'cbc:DueDate') ?? readDate(root, 'cac:PaymentMeans/cbc:PaymentDueDate'),
    taxPointDate: readDate(root, 'cbc:TaxPointDate'),
    period: readPeriod(root),
    currency,
    supplier,
    buyer: readParty(findFirst(root, 'cac:AccountingCustomerParty/cac:Party')),
    taxRepresentative: taxRepresentative ? readParty(taxRepresentative) : null,
    delivery: {
      date: readDate(root, 'cac:Delivery/cbc:ActualDeliveryDate'),
      name: readName(root, 'cac:Delivery/cac:DeliveryParty/cac:PartyName/cbc:Name'),
      address: readAddress(findFirst(root, 'cac:Delivery/cac:DeliveryLocation/cac:Address')),
    },
    references: readReferences(root),
    notes: readNotes(root),
    payment: readPayment(root, supplier.name, number),
    allowanceCharges: readAllowanceCharges(root),
    vatSubtotals: readVatSubtotals(root, currency),
    totals: readTotals(root, currency),
    attachments: readAttachments(root).map(toAttachmentMetadata),
  };
}

function hasSelfBillingProfile(root: XmlElement): boolean {
  return ['cbc:CustomizationID', 'cbc:ProfileID'].some((path) => findText(root, path)?.includes(':poacc:selfbilling:'));
}

function toAttachmentMetadata({ index, fileName, mimeType, sizeBytes, isDamaged }: Attachment): AttachmentMetadata {
  return { index, fileName, mimeType, sizeBytes, isDamaged };
}
