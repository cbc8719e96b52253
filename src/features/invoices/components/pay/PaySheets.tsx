import type { ReactElement } from 'react';
import type { PayFlow } from '../../hooks/usePayFlow';
import { PayConfirmationSheet } from './PayConfirmationSheet';
import { PaymentSheet } from './PaymentSheet';

export function PaySheets({ payFlow }: { payFlow: PayFlow }): ReactElement {
  const { step, confirmation, sheetContent, closeSheet } = payFlow;

  return (
    <>
      {confirmation && (
        <PayConfirmationSheet
          isOpen={step === 'confirmation'}
          confirmation={confirmation}
          onConfirm={(option) => payFlow.confirmPayment(confirmation, option)}
          onClose={closeSheet}
        />
      )}
      {sheetContent && (
        <PaymentSheet
          isOpen={step === 'sheet'}
          content={sheetContent}
          onOpenLink={(link) => payFlow.openInAnyApp(sheetContent.invoice, link)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
