import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { throttle } from 'es-toolkit';
import writeFileAtomic from 'write-file-atomic';

const SAVE_INTERVAL_MS = 500;

export interface MockParticipant {
  peppolId: string;
  dic: string;
  legalName: string;
  companyEmail?: string;
  /** The time in milliseconds from which the contract mode is SEND_AND_RECEIVE. */
  receivingFromMs?: number;
}

export interface MockDocument {
  sequenceNumber: number;
  documentId: string;
  sender: string;
  receiver: string;
  createdAt: string;
  payload: string;
}

export type AcknowledgedDocument = Pick<MockDocument, 'documentId' | 'sender' | 'receiver'>;

export interface MockWebhook {
  id: string;
  peppolId: string;
  url: string;
  events: string[];
  signingSecret: string;
}

export interface MockState {
  participants: MockParticipant[];
  /** The Peppol ID that each Idempotency-Key was first used for. */
  activations: Record<string, string>;
  /** The participants for which the SAPI-SK client may receive. */
  accessibleIds: string[];
  webhooks: MockWebhook[];
  lastSequenceNumber: number;
  /** The unacknowledged documents of each receiver, oldest first. */
  inboxes: Record<string, MockDocument[]>;
  /** Their payloads are not kept. */
  acknowledgedDocuments: AcknowledgedDocument[];
}

export function createEmptyState(): MockState {
  return {
    participants: [],
    activations: {},
    accessibleIds: [],
    webhooks: [],
    lastSequenceNumber: 0,
    inboxes: {},
    acknowledgedDocuments: [],
  };
}

/** Restores the state from `filePath`, if given, and writes it there after `save`. */
export function openState(filePath?: string): { state: MockState; save: ReturnType<typeof throttle<() => void>> } {
  const state: MockState =
    filePath && existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : createEmptyState();
  const save = throttle(() => {
    if (!filePath) return;
    mkdirSync(dirname(filePath), { recursive: true });
    writeFileAtomic.sync(filePath, JSON.stringify(state), { fsync: false });
  }, SAVE_INTERVAL_MS);
  return { state, save };
}
