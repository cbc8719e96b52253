import type { LocalizedText } from '../../../locales/language.js';
import { PAYMENT_NOTICES, PDF_LABELS } from '../../../locales/pdf-labels.js';
import { encodePayBySquare } from '../../payments/pay-by-square.js';
import type { DocumentFields, Payment } from '../../ubl/document-fields.js';
import type { PaymentDisabledReason } from '../../ubl/inspection.js';
import { getPaymentDisabledReason } from '../../ubl/payment-disabled-reason.js';
import { drawQrCode } from '../draw-qr-code.js';
import { type Field, layoutFields } from '../fields.js';
import { formatAmount, formatIban, formatLabel } from '../format-values.js';
import type { PageFlow } from '../page-flow.js';
import { createSpacer, layoutText, type TextLine } from '../text-layout.js';
import { CARD, COLORS, type Column, CONTENT_COLUMN, insetColumn, SECTION_GAP, STYLES } from '../theme.js';

const QR_CODE_SIZE = 92;
const LABEL_WIDTH = 140;
const BOX = insetColumn(CONTENT_COLUMN, CARD.padding);
const DETAILS_COLUMN: Column = { x: BOX.x, width: 335 };
const WIDE_DETAILS_COLUMN: Column = { x: BOX.x, width: BOX.width - QR_CODE_SIZE - CARD.gap };
const NOTICE_COLUMN: Column = { x: BOX.x + 345, width: BOX.width - 345, align: 'right' };
const QR_CODE_COLUMN: Column = { x: BOX.x + BOX.width - QR_CODE_SIZE, width: QR_CODE_SIZE, align: 'center' };

export function getPayableLabel({ documentType }: DocumentFields): LocalizedText {
  return documentType === 'credit_note' ? PDF_LABELS.credited : PDF_LABELS.payable;
}

export function addPaymentBox(flow: PageFlow, document: DocumentFields): void {
  const disabledReason = getPaymentDisabledReason(document);
  const qrCodeText = disabledReason === null ? encodeQrCodeText(document) : null;
  const labelStyle = disabledReason === null ? { ...STYLES.overline, color: COLORS.onTint } : STYLES.overline;
  const column = disabledReason === null ? WIDE_DETAILS_COLUMN : DETAILS_COLUMN;
  const fieldLines = layoutFields(getPaymentFields(document), column, LABEL_WIDTH, STYLES.strong);
  const details = [
    ...layoutText(formatLabel(getPayableLabel(document)), labelStyle, column),
    ...layoutText(formatAmount(document.totals.payableCents, document.currency), STYLES.title, column),
    createSpacer(fieldLines.length > 0 ? 6 : 0),
    ...fieldLines,
  ];
  const qrCodeCaption = [createSpacer(QR_CODE_SIZE + 2), ...layoutText('PAY by square', labelStyle, QR_CODE_COLUMN)];

  flow.addRow({
    blocks: [details, disabledReason === null ? qrCodeCaption : layoutNotice(disabledReason)],
    padding: CARD.padding,
    isKeptTogether: true,
    drawBackground(top, height) {
      const { x, width } = CONTENT_COLUMN;
      flow.pdf.roundedRect(x, top, width, height, CARD.radius).fill(getBoxColor(disabledReason));
      if (qrCodeText)
        drawQrCode(flow.pdf, qrCodeText, { x: QR_CODE_COLUMN.x, y: top + CARD.padding, size: QR_CODE_SIZE });
    },
  });
  flow.addSpace(SECTION_GAP);
}

/** The code has no due date: the PDF is stored, and would still be scanned after that date. */
function encodeQrCodeText({ payment, totals, number }: DocumentFields): string | null {
  if (payment.iban === null || totals.payableCents === null) return null;
  return encodePayBySquare({ ...payment, iban: payment.iban, amountCents: totals.payableCents, note: number });
}

function getPaymentFields({ payment, documentType, supplier }: DocumentFields): Field[] {
  // The account on a credit note is normally the buyer's, so the supplier is not named as its holder.
  const hasPayee = payment.payeeName !== supplier.name || (payment.iban !== null && documentType === 'invoice');
  return [
    getAccountField(payment),
    [PDF_LABELS.bic, payment.bic],
    [PDF_LABELS.variableSymbol, payment.variableSymbol],
    [PDF_LABELS.specificSymbol, payment.specificSymbol],
    [PDF_LABELS.constantSymbol, payment.constantSymbol],
    [PDF_LABELS.paymentReference, payment.paymentReference],
    [PDF_LABELS.mandateId, payment.mandateId],
    [PDF_LABELS.payee, hasPayee ? payment.payeeName : null],
  ];
}

function getAccountField({ iban, otherAccounts }: Payment): Field {
  return iban === null ? [PDF_LABELS.account, otherAccounts[0]] : [PDF_LABELS.iban, formatIban(iban)];
}

function layoutNotice(reason: PaymentDisabledReason): TextLine[] {
  const { sk, en } = PAYMENT_NOTICES[reason];
  return [...layoutText(sk, STYLES.strong, NOTICE_COLUMN), ...layoutText(en, STYLES.detail, NOTICE_COLUMN)];
}

function getBoxColor(disabledReason: PaymentDisabledReason | null): string {
  if (disabledReason === null) return COLORS.tint;
  return disabledReason === 'credit_note' ? COLORS.infoTint : COLORS.muted;
}
