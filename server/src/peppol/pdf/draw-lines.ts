import type { Span, TextLine } from './text-layout.js';
import { COLORS, type Column } from './theme.js';

/** The position of the baseline, as a fraction of the line height. */
const BASELINE_RATIO = 0.75;

export function drawLines(pdf: PDFKit.PDFDocument, lines: TextLine[], top: number): void {
  let y = top;
  for (const { height, spans, rule } of lines) {
    if (rule) drawRule(pdf, rule, y + height / 2);
    for (const span of spans) drawSpan(pdf, span, y + height * BASELINE_RATIO);
    y += height;
  }
}

export function drawRule(pdf: PDFKit.PDFDocument, { x, width }: Column, y: number): void {
  pdf
    .moveTo(x, y)
    .lineTo(x + width, y)
    .lineWidth(0.6)
    .stroke(COLORS.border);
}

function drawSpan(pdf: PDFKit.PDFDocument, { text, style, column }: Span, baseline: number): void {
  const features: PDFKit.Mixins.OpenTypeFeatures[] = style.hasTabularFigures ? ['tnum'] : [];
  pdf.font(style.weight).fontSize(style.size).fillColor(style.color);
  const freeWidth = column.align ? column.width - pdf.widthOfString(text, { features }) : 0;
  const x = column.x + (column.align === 'center' ? freeWidth / 2 : freeWidth);
  pdf.text(text, x, baseline, { features, lineBreak: false, baseline: 'alphabetic' });
}
