import { PDF_LABELS } from '../../../locales/pdf-labels.js';
import type { DocumentFields } from '../../ubl/document-fields.js';
import { drawLines } from '../draw-lines.js';
import { formatLabel, joinValues } from '../format-values.js';
import { createRule, layoutText, mergeLines } from '../text-layout.js';
import { COLORS, type Column, CONTENT_COLUMN, PAGE, STYLES } from '../theme.js';
import { getDocumentTitle } from './heading.js';

const ACCENT_BAR_HEIGHT = 6;
const BRAND_COLUMN: Column = { x: CONTENT_COLUMN.x, width: 40 };
const NOTICE_COLUMN: Column = { x: CONTENT_COLUMN.x + 40, width: 260 };
const PAGE_NUMBER_COLUMN: Column = { x: CONTENT_COLUMN.x + 305, width: CONTENT_COLUMN.width - 305, align: 'right' };
const BRAND_STYLE = { ...STYLES.strong, lineHeight: STYLES.caption.lineHeight, color: COLORS.onTint };

/** Draws the accent bar and the footer of every page. Runs last, when the page count is known. */
export function drawPageFrames(pdf: PDFKit.PDFDocument, document: DocumentFields): void {
  const pageCount = pdf.bufferedPageRange().count;
  const accentColor = document.documentType === 'credit_note' ? COLORS.info : COLORS.primary;
  const documentName = joinValues([getDocumentTitle(document).sk, document.number], ' ');

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const pageNumber = `${formatLabel(PDF_LABELS.page)} ${pageIndex + 1}/${pageCount}`;
    const footer = mergeLines(
      layoutText('Prijato', BRAND_STYLE, BRAND_COLUMN),
      layoutText(`${PDF_LABELS.footer.sk}\n${PDF_LABELS.footer.en}`, STYLES.caption, NOTICE_COLUMN),
      layoutText(`${pageNumber}\n${documentName}`, STYLES.caption, PAGE_NUMBER_COLUMN).slice(0, 3),
    );
    pdf.switchToPage(pageIndex);
    pdf.rect(0, 0, PAGE.width, ACCENT_BAR_HEIGHT).fill(accentColor);
    drawLines(pdf, [createRule(14, CONTENT_COLUMN), ...footer], PAGE.bottom + 6);
  }
}
