import uuid from 'react-native-uuid';

import type { Schemas } from '../../shared/api/schemas';
import type { PaymentStatus, PendingAction, PendingActionStore } from './pendingActionStore';

export const UNDO_WINDOW_MS = 5_000;
const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Resolves to `done` when the server stored or permanently rejected `action`; `retry` keeps it at the head. */
export type SendAction = (action: PendingAction, signal: AbortSignal) => Promise<'done' | 'retry'>;

/** Sends paid status changes in order and one at a time, each after its undo window. */
export class PendingActionQueue {
  private readonly undoTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private abortController = new AbortController();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryDelayMs = INITIAL_RETRY_DELAY_MS;
  private isSending = false;

  constructor(
    readonly store: PendingActionStore,
    private readonly sendAction: SendAction,
  ) {}

  /** Loads the persisted actions and starts sending them. Await it before the first call of setPaymentStatus. */
  async start(): Promise<void> {
    this.abortController = new AbortController();
    await this.store.persist.rehydrate();
    void this.sendDueActions();
  }

  /** Aborts the request in flight. Unsent actions stay persisted for the user's next session. */
  stop(): void {
    this.abortController.abort();
    clearTimeout(this.retryTimer);
    this.clearUndoTimers();
  }

  /** Reversing a change within its undo window cancels it, so that neither is sent. */
  setPaymentStatus(invoice: Schemas['Invoice'], newStatus: PaymentStatus): void {
    const latestAction = this.getActions().findLast(
      (action) => action.invoice.paymentGroupId === invoice.paymentGroupId,
    );
    if (latestAction?.newStatus === newStatus) return;

    if (latestAction && this.undoTimers.has(latestAction.id)) {
      this.removeAction(latestAction.id);
      this.endUndoWindow(latestAction.id);
      return;
    }

    const action = { id: uuid.v4(), invoice, newStatus, createdAt: Date.now() };
    this.undoTimers.set(
      action.id,
      setTimeout(() => this.endUndoWindow(action.id), UNDO_WINDOW_MS),
    );
    this.store.setState({ actions: [...this.getActions(), action] });
  }

  /** Ends every undo window and sends the whole queue. */
  flush(): void {
    this.clearUndoTimers();
    void this.sendDueActions();
  }

  discardAll(): void {
    this.clearUndoTimers();
    this.store.setState({ actions: [] });
    this.store.persist.clearStorage();
  }

  /** Sends the actions whose undo window has ended, without waiting for the retry delay. */
  async sendDueActions(): Promise<void> {
    if (this.isSending) return;
    const { signal } = this.abortController;
    clearTimeout(this.retryTimer);
    this.isSending = true;

    for (let action = this.getDueAction(); action && !signal.aborted; action = this.getDueAction()) {
      const result = await this.sendAction(action, signal);
      if (signal.aborted) break;
      if (result === 'retry') {
        this.scheduleRetry();
        break;
      }
      this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
      this.removeAction(action.id);
    }
    this.isSending = false;
  }

  /** True while the server may or may not have stored an action of companyId: it is in flight or awaits a retry. */
  hasUnconfirmedAction(companyId: string): boolean {
    return this.getDueAction()?.invoice.companyId === companyId;
  }

  private getActions(): PendingAction[] {
    return this.store.getState().actions;
  }

  private getDueAction(): PendingAction | undefined {
    const [action] = this.getActions();
    return action && !this.undoTimers.has(action.id) ? action : undefined;
  }

  private removeAction(actionId: string): void {
    this.store.setState({ actions: this.getActions().filter(({ id }) => id !== actionId) });
  }

  private endUndoWindow(actionId: string): void {
    clearTimeout(this.undoTimers.get(actionId));
    this.undoTimers.delete(actionId);
    void this.sendDueActions();
  }

  private clearUndoTimers(): void {
    this.undoTimers.forEach((timer) => clearTimeout(timer));
    this.undoTimers.clear();
  }

  private scheduleRetry(): void {
    this.retryTimer = setTimeout(() => void this.sendDueActions(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}
