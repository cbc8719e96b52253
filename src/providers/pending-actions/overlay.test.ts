import fc from 'fast-check';
import { createInvoice, createInvoiceSummary } from '../../testing/invoiceFactories';
import { overlayInvoice, overlayList, overlaySummary } from './overlay';

const TODAY = '2027-01-10';
const SCOPE = { companyId: 'company-1', filter: 'all', canInsertRows: true, hasNextPage: false };

const createOverlay = (...changes) => ({
  today: TODAY,
  actions: changes.map(([invoice, newStatus]) => ({ id: 'action', invoice, newStatus, createdAt: 0 })),
});
const createRow = (day, overrides = {}) =>
  createInvoice({ id: `day-${day}`, receivedAt: `2027-01-0${day}T08:00:00.000Z`, ...overrides });
const listIds = (items, scope, overlay) => overlayList(items, { ...SCOPE, ...scope }, overlay).map(({ id }) => id);

describe('overlayInvoice', () => {
  it('applies the latest action', () => {
    const invoice = createInvoice();

    expect(overlayInvoice(invoice, createOverlay([invoice, 'paid'], [invoice, 'unpaid']))).toBe(invoice);
  });

  it('applies an action to an identical copy', () => {
    const copy = createInvoice({ id: 'invoice-2', paymentGroupId: 'invoice-1' });

    expect(overlayInvoice(copy, createOverlay([createInvoice(), 'paid'])).paymentStatus).toBe('paid');
  });

  it.each([
    ['2027-01-09', true],
    ['2027-01-10', false],
    [null, false],
  ])('gives dueDate %s isOverdue %s when marked unpaid', (dueDate, expectedIsOverdue) => {
    const invoice = createInvoice({ paymentStatus: 'paid', dueDate });

    expect(overlayInvoice(invoice, createOverlay([invoice, 'unpaid'])).isOverdue).toBe(expectedIsOverdue);
  });
});

describe('overlayList', () => {
  const paidRows = [createRow(5, { paymentStatus: 'paid' }), createRow(3, { paymentStatus: 'paid' })];

  it('removes a row that leaves the filter', () => {
    expect(listIds([createRow(2), createRow(1)], { filter: 'unpaid' }, createOverlay([createRow(2), 'paid']))).toEqual([
      'day-1',
    ]);
  });

  it('inserts a row that enters the filter in order of receipt', () => {
    expect(listIds(paidRows, { filter: 'paid' }, createOverlay([createRow(4), 'paid']))).toEqual([
      'day-5',
      'day-4',
      'day-3',
    ]);
  });

  it.each([
    ['belongs to a page that is not loaded', createRow(1), { hasNextPage: true }],
    ['belongs to another company', createRow(4, { companyId: 'company-2' }), {}],
    ['may not match the search', createRow(4), { canInsertRows: false }],
  ])('does not insert a row that %s', (_description, row, scope) => {
    expect(listIds(paidRows, { filter: 'paid', ...scope }, createOverlay([row, 'paid']))).toEqual(['day-5', 'day-3']);
  });
});

describe('overlaySummary', () => {
  it("ignores another company's actions", () => {
    const summary = createInvoiceSummary({ unpaidCount: 1 });

    expect(overlaySummary(summary, 'company-2', createOverlay([createInvoice(), 'paid']))).toBe(summary);
  });

  it('equals the summary of the overlaid rows after any sequence of toggles', () => {
    const buildSummary = (invoices) => {
      const unpaid = invoices.filter(({ paymentStatus }) => paymentStatus === 'unpaid');
      const overdue = unpaid.filter(({ isOverdue }) => isOverdue);
      const sumCents = (rows, currency) =>
        rows.reduce((sum, row) => sum + (row.currency === currency ? row.payableCents : 0), 0);
      const totals = ['EUR', 'CZK'].map((currency) => ({
        currency,
        unpaidCents: sumCents(unpaid, currency),
        overdueCents: sumCents(overdue, currency),
      }));
      return createInvoiceSummary({ unpaidCount: unpaid.length, overdueCount: overdue.length, totals });
    };
    const invoiceFields = fc.record({
      payableCents: fc.integer({ min: 1, max: 2_000_000_000 }),
      currency: fc.constantFrom('EUR', 'CZK'),
      dueDate: fc.constantFrom('2027-01-09', '2027-01-11'),
      paymentStatus: fc.constantFrom('paid', 'unpaid'),
    });

    fc.assert(
      fc.property(
        fc.array(invoiceFields, { minLength: 1, maxLength: 5 }),
        fc.array(fc.nat()),
        (rows, toggleIndexes) => {
          const invoices = rows.map((row, index) =>
            createRow(index + 1, { ...row, isOverdue: row.paymentStatus === 'unpaid' && row.dueDate < TODAY }),
          );
          const changes = [];
          for (const index of toggleIndexes) {
            const shownInvoice = overlayInvoice(invoices[index % invoices.length], createOverlay(...changes));
            changes.push([shownInvoice, shownInvoice.paymentStatus === 'paid' ? 'unpaid' : 'paid']);
          }
          const overlay = createOverlay(...changes);

          expect(overlaySummary(buildSummary(invoices), 'company-1', overlay)).toEqual(
            buildSummary(invoices.map((invoice) => overlayInvoice(invoice, overlay))),
          );
        },
      ),
      { seed: 20270110, numRuns: 100 },
    );
  });

  it('adds a total for a currency that had no unpaid invoice', () => {
    const invoice = createInvoice({ paymentStatus: 'paid', currency: 'CZK', payableCents: 500 });

    expect(overlaySummary(createInvoiceSummary(), 'company-1', createOverlay([invoice, 'unpaid'])).totals).toEqual([
      { currency: 'CZK', unpaidCents: 500, overdueCents: 0 },
    ]);
  });
});
