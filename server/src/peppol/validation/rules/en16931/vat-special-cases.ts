// The rules that only one VAT category has.
import { selectPaths, selectRoot } from '../../rule-builders.js';
import type { RuleGroup, Test } from '../../rule.js';
import type { UblDocument } from '../../ubl-document.js';
import { findAll, getText } from '../../ubl-query.js';
import { COUNTRY_CODE, DELIVERY_ADDRESS, VAT_BREAKDOWN } from '../paths.js';
import {
  type CategoryList,
  hasVatCode,
  listAllowanceCategories,
  listBreakdownCategories,
  listChargeCategories,
  listItemCategories,
} from './vat-categories.js';

const selectAllCodes = selectPaths('cac:TaxCategory/cbc:ID', 'cac:ClassifiedTaxCategory/cbc:ID');
const selectBusinessTermCodes = selectPaths(
  `/${VAT_BREAKDOWN}/cac:TaxCategory/cbc:ID`,
  '/cac:AllowanceCharge/cac:TaxCategory/cbc:ID',
  'cac:ClassifiedTaxCategory/cbc:ID',
);

export const VAT_SPECIAL_CASE_RULES: RuleGroup[] = [
  // Intra-community supply.
  {
    appliesTo: (document) => hasVatCode(listBreakdownCategories(document), 'K'),
    context: selectRoot,
    fatal: {
      'BR-IC-11': (root) =>
        getText(root, 'cac:Delivery/cbc:ActualDeliveryDate').length > 1 ||
        findAll(root, 'cac:InvoicePeriod').some(({ children }) => children.length > 0),
      'BR-IC-12': (root) => getText(root, `${DELIVERY_ADDRESS}/${COUNTRY_CODE}`).length > 1,
    },
  },
  // Not subject to VAT.
  {
    appliesTo: (document) => hasVatCode(listBreakdownCategories(document), 'O'),
    context: selectRoot,
    fatal: {
      'BR-O-11': forbidOtherCategories(listBreakdownCategories),
      'BR-O-12': forbidOtherCategories(listItemCategories),
      'BR-O-13': forbidOtherCategories(listAllowanceCategories),
      'BR-O-14': forbidOtherCategories(listChargeCategories),
    },
  },
  // Italian split payment.
  {
    appliesTo: (document) => selectAllCodes(document).some(({ text }) => text === 'B'),
    context: selectRoot,
    fatal: {
      'BR-B-01': (_root, document) => document.findAll('cbc:IdentificationCode').every(({ text }) => text === 'IT'),
      'BR-B-02': (_root, document) => !mixesSplitPaymentWithStandardRate(document),
    },
  },
];

function forbidOtherCategories(listCategories: CategoryList): Test {
  return (_root, document) => listCategories(document).every(({ code, isVat }) => !isVat || code === 'O');
}

function mixesSplitPaymentWithStandardRate(document: UblDocument): boolean {
  const codes = new Set(selectBusinessTermCodes(document).map(({ text }) => text));
  return codes.has('B') && codes.has('S');
}
