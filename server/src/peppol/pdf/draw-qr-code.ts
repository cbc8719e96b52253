import { encode } from 'uqr';
import { COLORS } from './theme.js';

const QUIET_ZONE_MODULES = 4;

interface Square {
  x: number;
  y: number;
  size: number;
}

export function drawQrCode(pdf: PDFKit.PDFDocument, text: string, { x, y, size }: Square): void {
  const { data: rows } = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULES });
  pdf.roundedRect(x, y, size, size, 6).fill(COLORS.surface);
  pdf
    .save()
    .translate(x, y)
    .scale(size / rows.length);
  // The modules form one path, because separate fills leave antialiased seams between them.
  for (const [rowIndex, row] of rows.entries()) {
    for (const [columnIndex, isDark] of row.entries()) {
      if (isDark) pdf.rect(columnIndex, rowIndex, 1, 1);
    }
  }
  pdf.fill(COLORS.text).restore();
}
