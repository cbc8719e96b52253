export interface PaymentReferences {
  endToEndId: string;
  structuredReferences: string[];
  remittanceText: string;
}

// Each pattern leaves zero padding out of its group.
const LABELLED_SYMBOL_PATTERN = /(?<![a-z])VS[\s:.]*0*([1-9]\d{0,9})(?!\d)/gi;
const DIGITS_ONLY_PATTERN = /^\s*0*([1-9]\d{0,9})\s*$/g;
const TEN_DIGIT_WORD_PATTERN = /\b0*([1-9]\d{9})\b/g;

function findSymbols(texts: string[], pattern: RegExp): string[] {
  return texts.flatMap((text) => Array.from(text.matchAll(pattern), ([, symbol = '']) => symbol));
}

/** Returns the payment's variable symbol without leading zeros, or null if it has none or several that conflict. */
export function readVariableSymbol({
  endToEndId,
  structuredReferences,
  remittanceText,
}: PaymentReferences): string | null {
  const statedSymbols = [
    ...findSymbols([endToEndId, ...structuredReferences, remittanceText], LABELLED_SYMBOL_PATTERN),
    ...findSymbols(structuredReferences, DIGITS_ONLY_PATTERN),
  ];
  // A payer can type the symbol into another field. An unlabelled number there yields to a stated symbol.
  const symbols =
    statedSymbols.length > 0 ? statedSymbols : findSymbols([endToEndId, remittanceText], TEN_DIGIT_WORD_PATTERN);
  return getOnlyValue(symbols);
}

/** Returns the value that all of `values` share, or null. */
export function getOnlyValue(values: (string | null)[]): string | null {
  return new Set(values).size === 1 ? (values[0] ?? null) : null;
}
