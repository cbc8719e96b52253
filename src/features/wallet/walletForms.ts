import type { TFunction } from 'i18next';
import { z } from 'zod/v3';
import { parseAmountCents } from '../../shared/format/money';

const MIN_TOP_UP_CENTS = 1_000;
const MAX_TOP_UP_CENTS = 100_000;
const MAX_CLAIM_CENTS = 100_000_000;

type WalletTranslator = TFunction<'wallet'>;
type TopUpSchema = z.ZodType<{ amountCents: number }, z.ZodTypeDef, { amountCents: string }>;
type ClaimSchema = z.ZodType<
  { paidOn: string; amountCents: number },
  z.ZodTypeDef,
  { paidOn: string; amountCents: string }
>;

/** The fields have the API's names, so that the server's field errors appear under them. */
export function createTopUpSchema(t: WalletTranslator): TopUpSchema {
  const amountSchema = z
    .number({ message: t('amount.notANumber') })
    .min(MIN_TOP_UP_CENTS, t('amount.tooLow'))
    .max(MAX_TOP_UP_CENTS, t('amount.tooHigh'))
    .multipleOf(100, t('amount.notWhole'));
  return z.object({ amountCents: z.string().transform(parseAmountCents).pipe(amountSchema) });
}

export function createClaimSchema(t: WalletTranslator): ClaimSchema {
  const amountSchema = z
    .number({ message: t('claim.invalidAmount') })
    .positive(t('claim.invalidAmount'))
    .max(MAX_CLAIM_CENTS, t('claim.amountTooHigh'));
  return z.object({ paidOn: z.string(), amountCents: z.string().transform(parseAmountCents).pipe(amountSchema) });
}
