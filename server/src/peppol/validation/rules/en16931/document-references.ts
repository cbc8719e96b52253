import type { XmlElement } from '../../../xml/xml-element.js';
import {
  allowAtMostOne,
  requireAll,
  requireAttribute,
  requireText,
  selectPaths,
  selectRoot,
} from '../../rule-builders.js';
import type { RuleGroup, Test } from '../../rule.js';
import type { UblDocument } from '../../ubl-document.js';
import { getTexts, hasAttribute, hasElement, hasValue } from '../../ubl-query.js';

const INVOICED_OBJECT_TYPE_CODE = '130';
const PROJECT_TYPE_CODE = '50';

const selectSupportingDocuments = selectPaths('cac:AdditionalDocumentReference');
const hasPrecedingInvoiceNumber = requireAll('cac:InvoiceDocumentReference/cbc:ID');

export const DOCUMENT_REFERENCE_RULES: RuleGroup[] = [
  {
    context: selectPaths('cac:BillingReference'),
    fatal: {
      'BR-55': hasPrecedingInvoiceNumber,
      'UBL-SR-06': allowAtMostOne('cac:InvoiceDocumentReference'),
      'UBL-SR-07': hasPrecedingInvoiceNumber,
    },
  },
  {
    context: selectSupportingDocuments,
    fatal: {
      'BR-52': requireText('cbc:ID'),
      'UBL-SR-33': allowAtMostOne('cbc:DocumentDescription'),
      'UBL-SR-43': isTypeAllowed,
    },
  },
  {
    context: selectRoot,
    fatal: {
      'UBL-CR-666': forbidInInvoicedObjects('cac:Attachment'),
      'UBL-CR-673': forbidInInvoicedObjects('cbc:DocumentDescription'),
    },
    warning: { 'UBL-CR-665': (_root, document) => selectSupportingDocuments(document).every(isSchemeAllowed) },
  },
  {
    context: (document) => document.findByName((name) => name.endsWith('BinaryObject')),
    fatal: { 'UBL-DT-06': requireAttribute('mimeCode'), 'UBL-DT-07': requireAttribute('filename') },
  },
];

export function isInvoicedObjectReference(reference: XmlElement | undefined): boolean {
  return hasValue(reference, 'cbc:DocumentTypeCode', INVOICED_OBJECT_TYPE_CODE);
}

/** A credit note has no ProjectReference element, so it states the project as a supporting document. */
export function isProjectReference(reference: XmlElement): boolean {
  return hasValue(reference, 'cbc:DocumentTypeCode', PROJECT_TYPE_CODE);
}

function isTypeAllowed(reference: XmlElement, document: UblDocument): boolean {
  if (isInvoicedObjectReference(reference) || (document.isCreditNote && isProjectReference(reference))) return true;
  return !hasElement(reference, 'cbc:DocumentTypeCode') && !hasAttribute(reference, 'cbc:ID', 'schemeID');
}

function isSchemeAllowed(reference: XmlElement): boolean {
  const typeCodes = getTexts(reference, 'cbc:DocumentTypeCode');
  const isOnlyInvoicedObject = typeCodes.length > 0 && typeCodes.every((code) => code === INVOICED_OBJECT_TYPE_CODE);
  return isOnlyInvoicedObject || !hasAttribute(reference, 'cbc:ID', 'schemeID');
}

function forbidInInvoicedObjects(path: string): Test {
  return (_root, document) =>
    !selectSupportingDocuments(document).some(
      (reference) => isInvoicedObjectReference(reference) && hasElement(reference, path),
    );
}
