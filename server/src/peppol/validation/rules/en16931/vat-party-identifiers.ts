// Rules 02 to 04 of each VAT category: the tax identifiers that a line, an allowance or a charge in it requires.
import { selectRoot } from '../../rule-builders.js';
import type { RuleGroup, Test } from '../../rule.js';
import type { UblDocument } from '../../ubl-document.js';
import { hasValue } from '../../ubl-query.js';
import { BUYER, LEGAL_ID, SELLER, TAX_REPRESENTATIVE } from '../paths.js';
import { hasVatIdentifier } from '../tax-schemes.js';
import {
  type CategoryList,
  filterByVatCode,
  hasCode,
  hasVatCode,
  listAllowanceCategories,
  listChargeCategories,
  listItemCategories,
} from './vat-categories.js';

type Requirement = (document: UblDocument) => boolean;

export const VAT_PARTY_IDENTIFIER_RULES: RuleGroup[] = [
  {
    context: selectRoot,
    fatal: {
      ...createCategoryTests('BR-S', 'S', hasSellerTaxId),
      ...createCategoryTests('BR-Z', 'Z', hasSellerTaxId),
      ...createCategoryTests('BR-E', 'E', hasSellerTaxId),
      ...createCategoryTests('BR-AE', 'AE', (document) => hasSellerTaxId(document) && hasBuyerVatOrLegalId(document)),
      ...createCategoryTests('BR-IC', 'K', (document) => hasSellerVatId(document) && hasBuyerVatId(document)),
      ...createCategoryTests('BR-G', 'G', hasSellerVatId),
      ...createCategoryTests('BR-O', 'O', hasNoVatId),
      ...createCategoryTests('BR-AF', 'L', hasSellerTaxId),
      ...createCategoryTests('BR-AG', 'M', hasSellerTaxId),

      // These four official rules depart from the pattern of their families.
      'BR-S-02': isStandardRatedItemAllowed,
      'BR-O-03': requireIfUsed(restrictToDocumentLevel(listAllowanceCategories), 'O', hasNoVatId),
      'BR-O-04': requireIfUsed(restrictToDocumentLevel(listChargeCategories), 'O', hasNoVatId),
      'BR-AF-04': (_root, document) => !hasUntrimmedIgicCharge(document) || hasSellerTaxId(document),
    },
  },
];

function createCategoryTests(idPrefix: string, code: string, requirement: Requirement): Record<string, Test> {
  return {
    [`${idPrefix}-02`]: requireIfUsed(listItemCategories, code, requirement),
    [`${idPrefix}-03`]: requireIfUsed(listAllowanceCategories, code, requirement),
    [`${idPrefix}-04`]: requireIfUsed(listChargeCategories, code, requirement),
  };
}

function requireIfUsed(listCategories: CategoryList, code: string, requirement: Requirement): Test {
  return (_root, document) => !hasVatCode(listCategories(document), code) || requirement(document);
}

function restrictToDocumentLevel(listCategories: CategoryList): CategoryList {
  return (document) => listCategories(document).filter(({ element }) => element.parent?.parent === document.root);
}

/** Also fails if code S appears only under a tax scheme other than VAT. */
function isStandardRatedItemAllowed(_root: unknown, document: UblDocument): boolean {
  const categories = listItemCategories(document);
  return !hasCode(categories, 'S') || (hasVatCode(categories, 'S') && hasSellerTaxId(document));
}

function hasUntrimmedIgicCharge(document: UblDocument): boolean {
  return filterByVatCode(listChargeCategories(document), 'L').some((category) => hasValue(category, 'cbc:ID', 'L'));
}

/** The seller's own registration may be under any tax scheme. */
function hasSellerTaxId(document: UblDocument): boolean {
  return document.hasElement(`${SELLER}/cac:PartyTaxScheme/cbc:CompanyID`) || hasSellerVatId(document);
}

function hasSellerVatId(document: UblDocument): boolean {
  return [SELLER, TAX_REPRESENTATIVE].some((path) => document.findAll(path).some(hasVatIdentifier));
}

function hasBuyerVatId(document: UblDocument): boolean {
  return document.findAll(BUYER).some(hasVatIdentifier);
}

function hasBuyerVatOrLegalId(document: UblDocument): boolean {
  return hasBuyerVatId(document) || document.hasElement(`${BUYER}/${LEGAL_ID}`);
}

function hasNoVatId(document: UblDocument): boolean {
  return !hasSellerVatId(document) && !hasBuyerVatId(document);
}
