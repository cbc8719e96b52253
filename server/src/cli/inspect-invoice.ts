import { readFile } from 'node:fs/promises';
import { type Command, Option } from 'commander';
import { systemClock } from '../infrastructure/time.js';
import { inspectDocument } from '../peppol/ubl/inspect-document.js';
import { createUnparseableInspection, type Inspection } from '../peppol/ubl/inspection.js';
import { parseDocument } from '../peppol/ubl/parse-document.js';
import type { Finding } from '../peppol/validation/evaluate-rules.js';
import { getReleaseForDate, RELEASE_NAMES, type ReleaseName } from '../peppol/validation/releases.js';
import { validateDocument } from '../peppol/validation/validate-document.js';
import type { CommandContext } from './command-context.js';

type InvoiceReport = Inspection & { attachmentCount: number; ruleIds: string[] };

export function registerInspectInvoiceCommand(program: Command, { print }: CommandContext): void {
  const releaseOption = new Option('--release <name>', 'release of Peppol BIS Billing')
    .choices(RELEASE_NAMES)
    .default(getReleaseForDate(systemClock.now()));

  program
    .command('inspect-invoice')
    .description('read and validate XML files, and print one line of JSON for each; needs no settings')
    .argument('<files...>')
    .addOption(releaseOption)
    .action(async (files: string[], { release }: { release: ReleaseName }) => {
      for (const file of files) print({ file, ...inspectInvoice(await readFile(file), release) });
    });
}

function inspectInvoice(xml: Uint8Array, release: ReleaseName): InvoiceReport {
  const result = parseDocument(xml);
  if ('unparseableReason' in result) return toReport(createUnparseableInspection(result.unparseableReason), []);
  const validation = validateDocument(result.root, release);
  return toReport(inspectDocument(result.root, validation), validation.findings);
}

/** `findings` has one entry per failed assertion, unlike `inspection.findings`. */
function toReport(inspection: Inspection, findings: Finding[]): InvoiceReport {
  const ruleIds = inspection.findings.map(({ id }) => id);
  return { ...inspection, attachmentCount: inspection.attachments.length, ruleIds, findings };
}
