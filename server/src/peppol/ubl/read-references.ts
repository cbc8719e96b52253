import type { XmlElement } from '../xml/xml-element.js';
import type { DocumentFields, ReferencedInvoice } from './document-fields.js';
import { findFirst, readDate, readIdentifier, readList, readName } from './read-values.js';

type References = DocumentFields['references'];

export function readReferences(root: XmlElement): References {
  const orderNumber = readIdentifier(root, 'cac:OrderReference/cbc:ID');
  return {
    buyerReference: readIdentifier(root, 'cbc:BuyerReference'),
    // Peppol prescribes "NA" here when a document has only a sales order number.
    orderNumber: orderNumber === 'NA' ? null : orderNumber,
    salesOrderNumber: readIdentifier(root, 'cac:OrderReference/cbc:SalesOrderID'),
    contractNumber: readIdentifier(root, 'cac:ContractDocumentReference/cbc:ID'),
    despatchNumber: readIdentifier(root, 'cac:DespatchDocumentReference/cbc:ID'),
    projectNumber: readIdentifier(root, 'cac:ProjectReference/cbc:ID'),
    invoices: readList(root, 'cac:BillingReference/cac:InvoiceDocumentReference', readReferencedInvoice),
    documents: readList(root, 'cac:AdditionalDocumentReference', readSupportingDocument),
  };
}

function readReferencedInvoice(reference: XmlElement): ReferencedInvoice | null {
  const number = readIdentifier(reference, 'cbc:ID');
  return number === null ? null : { number, issueDate: readDate(reference, 'cbc:IssueDate') };
}

function readSupportingDocument(reference: XmlElement): References['documents'][number] | null {
  if (findFirst(reference, 'cac:Attachment/cbc:EmbeddedDocumentBinaryObject')) return null;
  return {
    id: readIdentifier(reference, 'cbc:ID'),
    description: readName(reference, 'cbc:DocumentDescription'),
    uri: readName(reference, 'cac:Attachment/cac:ExternalReference/cbc:URI'),
  };
}
