import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ConfirmDialog } from './ConfirmDialog';
import { useOpenSheetCount } from './openSheetCount';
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
  const hasOpenSheet = useOpenSheetCount((count) => count > 0);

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
      <BottomSheetModalProvider>
        {/* A sheet is not a native modal, so screen readers would otherwise reach the screen behind it. */}
        <View
          className="flex-1"
          collapsable={false}
          accessibilityElementsHidden={hasOpenSheet}
          importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
      <ToastHost />
      {currentRequest && <ConfirmDialog {...currentRequest.options} onAnswer={answerRequest} />}
    </ConfirmContext>
  );
}
