import type { XmlElement } from '../xml/xml-element.js';
import type { DocumentFields, Line } from './document-fields.js';
import { parseDecimal } from './parse-values.js';
import { readAllowanceCharges, readVatCategory } from './read-totals.js';
import {
  findAll,
  findFirst,
  readAttributeCode,
  readCents,
  readDecimal,
  readFreeText,
  readIdentifier,
  readList,
  readName,
  readPeriod,
} from './read-values.js';

const MAX_LINE_COUNT = 10_000;

export function readLines(root: XmlElement): Pick<DocumentFields, 'lines' | 'omittedLineCount'> {
  const elements = findAll(root, `cac:${root.name}Line`);
  const lines = elements.slice(0, MAX_LINE_COUNT).map(readLine);
  return { lines, omittedLineCount: elements.length - lines.length };
}

function readLine(line: XmlElement): Line {
  const item = findFirst(line, 'cac:Item');
  const quantity = findFirst(line, 'cbc:InvoicedQuantity') ?? findFirst(line, 'cbc:CreditedQuantity');
  return {
    id: readIdentifier(line, 'cbc:ID'),
    name: readName(item, 'cbc:Name'),
    description: readFreeText(item, 'cbc:Description'),
    note: readFreeText(line, 'cbc:Note'),
    itemCode:
      readIdentifier(item, 'cac:SellersItemIdentification/cbc:ID') ??
      readIdentifier(item, 'cac:StandardItemIdentification/cbc:ID'),
    properties: readList(item, 'cac:AdditionalItemProperty', (property) => ({
      name: readName(property, 'cbc:Name'),
      value: readName(property, 'cbc:Value'),
    })),
    period: readPeriod(line),
    quantity: parseDecimal(quantity?.text),
    unitCode: readAttributeCode(quantity, 'unitCode'),
    unitPrice: readDecimal(line, 'cac:Price/cbc:PriceAmount'),
    baseQuantity: readDecimal(line, 'cac:Price/cbc:BaseQuantity'),
    ...readVatCategory(findFirst(item, 'cac:ClassifiedTaxCategory')),
    netCents: readCents(line, 'cbc:LineExtensionAmount'),
    allowanceCharges: readAllowanceCharges(line),
  };
}
