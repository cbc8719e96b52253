import fc from 'fast-check';
import type { Fault } from '../../dev/access-point/faults.js';

export const COMPANY_COUNT = 50;
/** About as much as the credits cover, so that some invoices wait for a credit and some stay uncharged. */
export const FEE_CENTS = 150;

export const CRASH_TYPES = ['process_kill', 'postgres_crash', 'process_kill', 'postgres_restart'] as const;
export const OUTAGE_TYPES = ['file_store_outage', 'push_outage'] as const;
const REQUEST_FAULT_TYPES = ['timeout', 'rate_limit', 'server_error', 'lost_response'] as const;
const DELIVERY_FAULT_TYPES = ['repeated_document', 'dropped_webhook'] as const;
export const ACCESS_POINT_FAULT_TYPES = [...REQUEST_FAULT_TYPES, ...DELIVERY_FAULT_TYPES];

export interface Scale {
  documentCount: number;
  creditCount: number;
  /** A multiple of the length of CRASH_TYPES that divides both counts. */
  roundCount: number;
  roundDurationMs: number;
}

export const FULL_SCALE: Scale = { documentCount: 5_000, creditCount: 500, roundCount: 20, roundDurationMs: 12_000 };
export const SHORT_SCALE: Scale = { documentCount: 400, creditCount: 40, roundCount: 4, roundDurationMs: 5_000 };

export interface PlannedCredit {
  companyIndex: number;
  amountCents: number;
  /** The bank sends it twice at once, whatever the answer. */
  isRepeated: boolean;
}

export interface ServiceFault {
  type: (typeof CRASH_TYPES)[number] | (typeof OUTAGE_TYPES)[number];
  delayMs: number;
  durationMs: number;
}

/** Its documents and credits are spread over at least `durationMs`, and its faults begin in the first half of that time. */
export interface Round {
  durationMs: number;
  receiverIndexes: number[];
  credits: PlannedCredit[];
  serviceFaults: ServiceFault[];
  accessPointFaults: { delayMs: number; fault: Fault }[];
}

function buildRoundArbitrary(scale: Scale, roundIndex: number): fc.Arbitrary<Round> {
  const repeat = <Item>(item: fc.Arbitrary<Item>, totalCount: number): fc.Arbitrary<Item[]> =>
    fc.array(item, { minLength: totalCount / scale.roundCount, maxLength: totalCount / scale.roundCount });
  const companyIndex = fc.nat(COMPANY_COUNT - 1);
  const amountCents = fc.integer({ min: 10, max: 20 }).map((euros) => euros * 100);
  const delayMs = fc.nat(scale.roundDurationMs / 2);
  const durationMs = fc.integer({ min: 500, max: scale.roundDurationMs / 4 });
  const count = fc.integer({ min: 1, max: 3 });
  const operation = fc.constantFrom('listDocuments', 'getDocument', 'acknowledgeDocument');

  const serviceFaultTypes = [CRASH_TYPES, OUTAGE_TYPES].map((types) => types[roundIndex % types.length]!);
  const faults: fc.Arbitrary<Fault>[] = [
    ...REQUEST_FAULT_TYPES.map((type) => fc.record({ type: fc.constant(type), count, operation })),
    ...DELIVERY_FAULT_TYPES.map((type) => fc.record({ type: fc.constant(type), count })),
  ];
  return fc.record({
    durationMs: fc.constant(scale.roundDurationMs),
    receiverIndexes: repeat(companyIndex, scale.documentCount),
    credits: repeat(fc.record({ companyIndex, amountCents, isRepeated: fc.boolean() }), scale.creditCount),
    serviceFaults: fc.tuple(
      ...serviceFaultTypes.map((type) => fc.record({ type: fc.constant(type), delayMs, durationMs })),
    ),
    accessPointFaults: fc.tuple(...faults.map((fault) => fc.record({ delayMs, fault }))),
  });
}

/** The same `seed` gives the same traffic and fault schedule. */
export function createPlan(scale: Scale, seed: number): Round[] {
  const rounds = Array.from({ length: scale.roundCount }, (_, roundIndex) => buildRoundArbitrary(scale, roundIndex));
  return fc.sample(fc.tuple(...rounds), { seed, numRuns: 1, unbiased: true }).flat();
}
