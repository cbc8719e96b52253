import { z } from 'zod';

const MAX_NAME_LENGTH = 200;
const MAX_IDENTIFIER_LENGTH = 100;

export function getPeppolId(dic: string): string {
  return `0245:${dic}`;
}

/** Removes spaces and the invisible characters that pasted text can contain. */
function compactIdentifier(text: string): string {
  return text
    .normalize('NFKC')
    .replaceAll(/[\s\p{Cf}]/gu, '')
    .toUpperCase();
}

function createIdentifierSchema(pattern: RegExp, errorCode: string): z.ZodType<string, string> {
  return z
    .string(errorCode)
    .max(MAX_IDENTIFIER_LENGTH, errorCode)
    .transform((text) => pattern.exec(compactIdentifier(text))?.[1])
    .pipe(z.string(errorCode));
}

const nameSchema = z
  .string('company_name_required')
  .overwrite((name) => name.normalize().replaceAll(/[\s\p{Cc}]+/gu, ' '))
  .trim()
  .min(1, 'company_name_required')
  .max(MAX_NAME_LENGTH, 'company_name_too_long');

/** Checksums are not enforced, because real identifiers may fail them. The tax portal's record decides. */
export const companyDetailsSchema = z
  .object({
    name: nameSchema,
    ico: createIdentifierSchema(/^(\d{8})$/, 'invalid_ico'),
    dic: createIdentifierSchema(/^(?:SK)?(\d{10})$/, 'invalid_dic'),
    peppolId: createIdentifierSchema(
      /^(?:ISO6523-ACTORID-UPIS::)?(?:0245:)?(?:SK)?(\d{10})$/,
      'invalid_peppol_id',
    ).optional(),
  })
  .refine(({ dic, peppolId = dic }) => peppolId === dic, { path: ['peppolId'], error: 'peppol_id_mismatch' })
  .transform((details) => ({ ...details, peppolId: getPeppolId(details.dic) }));

export type CompanyDetails = z.infer<typeof companyDetailsSchema>;
