import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { ConfirmDialog } from './ConfirmDialog';
import { ToastHost } from './ToastHost';
import { ConfirmContext, type Confirm, type ConfirmOptions } from './useConfirm';

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

/** Hosts sheets, toasts and dialogs. Sheet content renders here, so it only has the contexts above this provider. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const [currentRequest] = requests;

  const confirm = useCallback<Confirm>(
    (options) => new Promise((resolve) => setRequests((queue) => [...queue, { options, resolve }])),
    [],
  );

  function answerRequest(isConfirmed: boolean): void {
    setRequests((queue) => queue.filter((request) => request !== currentRequest));
    currentRequest?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      <ToastHost />
      {currentRequest && <ConfirmDialog {...currentRequest.options} onAnswer={answerRequest} />}
    </ConfirmContext>
  );
}
