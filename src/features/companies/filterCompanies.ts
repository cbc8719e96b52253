import deburr from 'lodash.deburr';
import type { Schemas } from '../../shared/api/schemas';

function normalizeText(text: string): string {
  return deburr(text).toLowerCase();
}

/** Returns the companies whose name, IČO or Peppol ID contain every word of search, ignoring case and diacritics. */
export function filterCompanies(companies: Schemas['Company'][], search: string): Schemas['Company'][] {
  const words = normalizeText(search).split(/\s+/);
  return companies.filter(({ name, ico, dic, peppolId }) => {
    const searchText = normalizeText(`${name} ${ico} SK${dic} ${peppolId}`);
    return words.every((word) => searchText.includes(word));
  });
}
