import type { TFunction } from 'i18next';
import { z } from 'zod/v3';
import { removeWhitespace } from '../../shared/format/identifiers';

const PEPPOL_SCHEME_PREFIX = '0245:';
const ICO_PATTERN = /^\d{8}$/;
const DIC_PATTERN = /^\d{10}$/;
export const MAX_NAME_LENGTH = 200;

export interface CompanyFormValues {
  name: string;
  ico: string;
  dic: string;
  peppolId: string;
}

/** Accepts the VAT number too, which is the DIČ after "SK". */
function normalizeDic(text: string): string {
  return removeWhitespace(text).replace(/^SK/i, '');
}

/** Accepts the participant ID with its full scheme, and a DIČ without the scheme. */
function normalizePeppolId(text: string): string {
  const participantId = removeWhitespace(text).replace(/^iso6523-actorid-upis::/i, '');
  return derivePeppolId(participantId.replace(PEPPOL_SCHEME_PREFIX, '')) || participantId;
}

/** Returns the Peppol ID for a typed DIČ, or an empty string while dicText is not a complete DIČ. */
export function derivePeppolId(dicText: string): string {
  const dic = normalizeDic(dicText);
  return DIC_PATTERN.test(dic) ? PEPPOL_SCHEME_PREFIX + dic : '';
}

/** True for a complete IČO whose last digit is not the modulo 11 check digit. */
export function hasIcoChecksumError(icoText: string): boolean {
  const ico = removeWhitespace(icoText);
  if (!ICO_PATTERN.test(ico)) return false;
  const weightedSum = [...ico.slice(0, 7)].reduce((sum, digit, index) => sum + Number(digit) * (8 - index), 0);
  return (11 - (weightedSum % 11)) % 10 !== Number(ico[7]);
}

/** True for a complete DIČ that is not divisible by 11. */
export function hasDicChecksumError(dicText: string): boolean {
  const dic = normalizeDic(dicText);
  return DIC_PATTERN.test(dic) && Number(dic) % 11 !== 0;
}

export function createCompanySchema(t: TFunction<'companies'>): z.ZodType<CompanyFormValues> {
  return z
    .object({
      name: z.string().trim().min(1, t('setup.errors.name')),
      ico: z
        .string()
        .transform(removeWhitespace)
        .pipe(z.string().regex(ICO_PATTERN, t('setup.errors.ico'))),
      dic: z
        .string()
        .transform(normalizeDic)
        .pipe(z.string().regex(DIC_PATTERN, t('setup.errors.dic'))),
      peppolId: z
        .string()
        .transform(normalizePeppolId)
        .pipe(z.string().regex(/^0245:\d{10}$/, t('setup.errors.peppolId'))),
    })
    .refine(({ dic, peppolId }) => !DIC_PATTERN.test(dic) || peppolId === derivePeppolId(dic), {
      path: ['peppolId'],
      message: t('setup.errors.peppolIdMismatch'),
    });
}
