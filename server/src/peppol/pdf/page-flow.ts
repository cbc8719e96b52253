import { drawLines } from './draw-lines.js';
import { getBlockHeight, type TextLine } from './text-layout.js';
import { PAGE } from './theme.js';

/** Lists stop at this page, which bounds the rendering time. */
const MAX_PAGE_COUNT = 400;
/** A taller row is split between pages, if at least MIN_SPLIT_HEIGHT of it fits on the first. */
const MAX_UNSPLIT_HEIGHT = 320;
const MIN_SPLIT_HEIGHT = 80;

export interface Row {
  /** Side by side, aligned at the top. */
  blocks: TextLine[][];
  /** Above and below the blocks. */
  padding?: number;
  /** Space that must remain below the row, so that a header does not end a page. */
  reservedHeight?: number;
  /** Moves the row to a new page, however tall it is, instead of splitting it. */
  isKeptTogether?: boolean;
  /** Called before the text is drawn, once for each page that the row is on. */
  drawBackground?: (top: number, height: number) => void;
}

/** Places rows from top to bottom, and adds pages as they fill. */
export class PageFlow {
  readonly pdf: PDFKit.PDFDocument;
  /** Repeated at the top of each new page while it is set. */
  headerRow: Row | undefined;
  /** Whether a list was cut short. */
  isTruncated = false;
  private y = PAGE.top;

  constructor(pdf: PDFKit.PDFDocument) {
    this.pdf = pdf;
  }

  addSpace(height: number): void {
    this.y += height;
  }

  addRow({ blocks, padding = 0, reservedHeight = 0, isKeptTogether = false, drawBackground }: Row): void {
    const rowHeight = Math.max(...blocks.map(getBlockHeight)) + 2 * padding;
    const canSplit = !isKeptTogether && rowHeight > MAX_UNSPLIT_HEIGHT;
    const requiredHeight = canSplit ? MIN_SPLIT_HEIGHT : rowHeight + reservedHeight;
    if (this.y + requiredHeight > PAGE.bottom) this.addPage();

    const remainingBlocks = blocks.map((block) => [...block]);
    for (;;) {
      const pageBlocks = remainingBlocks.map((block) => takeLines(block, PAGE.bottom - this.y - 2 * padding));
      const height = Math.max(...pageBlocks.map(getBlockHeight)) + 2 * padding;
      drawBackground?.(this.y, height);
      for (const block of pageBlocks) drawLines(this.pdf, block, this.y + padding);
      this.y += height;
      if (remainingBlocks.every((block) => block.length === 0)) return;
      this.addPage();
    }
  }

  /** Adds a row for each of `items`, until the page limit is reached. */
  addRows<Item>(items: Item[], createRow: (item: Item) => Row): void {
    for (const item of items) {
      this.isTruncated ||= this.pdf.bufferedPageRange().count >= MAX_PAGE_COUNT;
      if (this.isTruncated) return;
      this.addRow(createRow(item));
    }
  }

  private addPage(): void {
    this.pdf.addPage();
    this.y = PAGE.top;
    if (this.headerRow) this.addRow(this.headerRow);
  }
}

/** Removes and returns the leading lines of `block` that fit in `maxHeight`. */
function takeLines(block: TextLine[], maxHeight: number): TextLine[] {
  let height = 0;
  const overflowIndex = block.findIndex((line) => (height += line.height) > maxHeight);
  return block.splice(0, overflowIndex === -1 ? block.length : overflowIndex);
}
