import { memo, type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';
import { Card } from '../../../../shared/ui/Card';
import { Touchable } from '../../../../shared/ui/Touchable';
import { useSwipeGesture } from '../../hooks/useSwipeGesture';
import type { Invoice } from '../../invoiceTypes';
import { InvoiceRowContent } from './InvoiceRowContent';
import { SwipeAction } from './SwipeAction';

interface InvoiceRowProps {
  invoice: Invoice;
  canPay: boolean;
  onOpen: (invoiceId: string) => void;
  onTogglePaid: (invoice: Invoice) => void;
}

function SwipeableInvoiceRow({ invoice, canPay, onOpen, onTogglePaid }: InvoiceRowProps): ReactElement {
  const { t } = useTranslation('invoices');
  const isPaid = invoice.paymentStatus === 'paid';
  const togglePaid = useCallback(() => onTogglePaid(invoice), [onTogglePaid, invoice]);
  const { gesture, translateX, actionOpacity } = useSwipeGesture({
    rowId: invoice.id,
    isEnabled: invoice.isPaymentTracked,
    onSwipe: togglePaid,
  });
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
  const actionStyle = useAnimatedStyle(() => ({ opacity: actionOpacity.get() }));
  const toggleAction = { name: 'togglePaid', label: t(isPaid ? 'paid.markUnpaid' : 'paid.markPaid') };

  function openInvoice(): void {
    // With a mouse, the release that ends a swipe also arrives as a press.
    if (actionOpacity.get() === 0) onOpen(invoice.id);
  }

  return (
    <View>
      <Animated.View style={[StyleSheet.absoluteFill, actionStyle]}>
        <SwipeAction isPaid={isPaid} canPay={canPay} />
      </Animated.View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>
          <Card variant="row">
            <Touchable
              onPress={openInvoice}
              accessibilityActions={canPay && invoice.isPaymentTracked ? [toggleAction] : []}
              onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === toggleAction.name && togglePaid()}
            >
              <InvoiceRowContent invoice={invoice} />
            </Touchable>
          </Card>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

// The overlay builds a new object for every invoice with a pending action, so invoices are compared by their fields.
export const InvoiceRow = memo(
  SwipeableInvoiceRow,
  (previous, next) =>
    shallow(previous.invoice, next.invoice) && shallow({ ...previous, invoice: null }, { ...next, invoice: null }),
);
