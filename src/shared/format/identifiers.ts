export function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

/** Formats an IBAN in groups of four characters. */
export function formatIban(iban: string): string {
  return removeWhitespace(iban)
    .toUpperCase()
    .replace(/(.{4})(?=.)/g, '$1 ');
}

/** Formats an 8-digit IČO as "52 104 873" and returns any other value unchanged. */
export function formatIco(ico: string): string {
  return ico.replace(/^(\d{2})(\d{3})(\d{3})$/, '$1 $2 $3');
}
