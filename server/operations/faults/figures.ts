import { countBy } from 'es-toolkit';
import { listInvoiceIds } from './apns-requests.js';
import type { Run } from './run-plan.js';

export async function printFigures({ stack, traffic, faults }: Run): Promise<void> {
  const resumeSeconds = (await Promise.all(faults.resumeDurationsMs)).map((durationMs) => Math.ceil(durationMs / 1000));
  console.log({
    documentCount: traffic.documents.length,
    creditCount: traffic.topUps.length,
    companyCount: stack.companies.length,
    acknowledgementCount: stack.acknowledgements.length,
    invoicePushCount: listInvoiceIds(stack.apns.acceptedRequests).length,
    ...traffic.bankCounts,
    faultCounts: countBy(faults.occurredTypes, (type) => type),
    orphanedJobCount: faults.orphanedJobCount,
    resumeSeconds,
  });
}
