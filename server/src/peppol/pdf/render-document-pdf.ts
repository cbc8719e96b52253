import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { DocumentFields } from '../ubl/document-fields.js';
import { FONTS } from './fonts.js';
import { joinValues } from './format-values.js';
import { PageFlow } from './page-flow.js';
import { addAdditionalInformation } from './sections/additional-information.js';
import { addDatesAndReferences } from './sections/dates-and-references.js';
import { addHeading, getDocumentTitle } from './sections/heading.js';
import { addLineTable } from './sections/line-table.js';
import { drawPageFrames } from './sections/page-frames.js';
import { addParties } from './sections/parties.js';
import { addPaymentBox } from './sections/payment-box.js';
import { addTotals } from './sections/totals.js';
import { PAGE } from './theme.js';

export function renderDocumentPdf(document: DocumentFields): Promise<Uint8Array> {
  const pdf = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    bufferPages: true,
    lang: 'sk',
    info: { Title: joinValues([getDocumentTitle(document).sk, document.number], ' '), Creator: 'Prijato' },
  });
  for (const [weight, { source }] of Object.entries(FONTS)) pdf.registerFont(weight, source);

  const flow = new PageFlow(pdf);
  addHeading(flow, document);
  addParties(flow, document);
  addDatesAndReferences(flow, document);
  addPaymentBox(flow, document);
  addLineTable(flow, document);
  addTotals(flow, document);
  addAdditionalInformation(flow, document);
  drawPageFrames(pdf, document);

  pdf.end();
  return buffer(pdf);
}
