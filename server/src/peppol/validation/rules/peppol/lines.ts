import type { XmlElement } from '../../../xml/xml-element.js';
import { memoize } from '../../memoize.js';
import { allowAtMostOne, requireAttribute, selectLines, selectPaths } from '../../rule-builders.js';
import type { RuleGroup } from '../../rule.js';
import type { UblDocument } from '../../ubl-document.js';
import { findAll, getAttributes, hasElement } from '../../ubl-query.js';
import { getEpochMs, getEpochMsAt } from '../../values/date.js';
import { isInvoicedObjectReference } from '../en16931/document-references.js';
import { QUANTITY_PATHS } from '../paths.js';

export const PEPPOL_LINE_RULES: RuleGroup[] = [
  {
    context: selectLines,
    fatal: {
      'PEPPOL-EN16931-R100': allowAtMostOne('cac:DocumentReference'),
      'PEPPOL-EN16931-R101': refersOnlyToInvoicedObject,
    },
  },
  createPeriodRule(
    'PEPPOL-EN16931-R110',
    'cac:InvoicePeriod/cbc:StartDate',
    (lineMs, documentMs) => lineMs >= documentMs,
  ),
  createPeriodRule(
    'PEPPOL-EN16931-R111',
    'cac:InvoicePeriod/cbc:EndDate',
    (lineMs, documentMs) => lineMs <= documentMs,
  ),
  {
    context: selectPaths('cac:Price/cbc:BaseQuantity'),
    where: requireAttribute('unitCode'),
    fatal: { 'PEPPOL-EN16931-R130': hasUnitOfLine },
  },
];

function refersOnlyToInvoicedObject(line: XmlElement): boolean {
  const references = findAll(line, 'cac:DocumentReference');
  return references.length === 0 || references.some(isInvoicedObjectReference);
}

/** Compares the date at `datePath` of each line with the document's, if the document has one. */
function createPeriodRule(
  id: string,
  datePath: string,
  isWithin: (lineMs: number, documentMs: number) => boolean,
): RuleGroup {
  const getDocumentMs = memoize(({ root }: UblDocument) => getEpochMsAt(root, datePath));
  return {
    appliesTo: ({ root }) => hasElement(root, datePath),
    context: (document) => document.findAll(`/${document.linePath}/${datePath}`),
    fatal: { [id]: (date, document) => isWithin(getEpochMs(date), getDocumentMs(document)) },
  };
}

function hasUnitOfLine(baseQuantity: XmlElement, document: UblDocument): boolean {
  const line = baseQuantity.parent?.parent;
  if (!QUANTITY_PATHS.some((path) => hasElement(line, path))) return true;
  return getAttributes(line, document.quantityPath, 'unitCode').some(
    (unit) => unit === baseQuantity.attributes.get('unitCode'),
  );
}
