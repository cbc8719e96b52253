import type { Command } from 'commander';
import {
  enqueueWebhookRenewals,
  listParticipantIssues,
  listRegistrations,
} from '../modules/companies/administration.js';
import { reactivateCompany, suspendCompany } from '../modules/companies/company-status.js';
import { approveRegistration } from '../modules/companies/ownership.js';
import { addRecordedCommand, parseId, runRecordedAction } from './administrator-action.js';
import type { CommandContext } from './command-context.js';

const COMPANY_CHANGES = [
  {
    name: 'approve-registration',
    description: "accept a pending company's owner without the email proof",
    apply: approveRegistration,
    result: 'activating',
  },
  {
    name: 'suspend-company',
    description: 'make a company read-only; its documents wait at the access point',
    apply: suspendCompany,
    result: 'suspended',
  },
  {
    name: 'reactivate-company',
    description: 'end a suspension and fetch the waiting documents',
    apply: reactivateCompany,
    result: 'active',
  },
];

export function registerCompanyCommands(program: Command, { getDependencies, print }: CommandContext): void {
  program
    .command('list-registrations')
    .description('list the pending companies, those that asked for a review first')
    .action(async () => {
      for (const registration of await listRegistrations((await getDependencies()).db)) print(registration);
    });

  for (const { name, description, apply, result } of COMPANY_CHANGES) {
    addRecordedCommand(program, name)
      .description(description)
      .argument('<companyId>', 'company ID', parseId)
      .action(async (companyId: string, _options: unknown, command: Command) => {
        await runRecordedAction(await getDependencies(), command, (tx) => apply(tx, companyId));
        print({ companyId, result });
      });
  }

  program
    .command('list-participant-issues')
    .description('list the participants to deregister, and the companies for which the provider no longer receives')
    .action(async () => {
      for (const issue of await listParticipantIssues((await getDependencies()).db)) print(issue);
    });

  addRecordedCommand(program, 'renew-webhooks')
    .description('create every webhook again, with the current PUBLIC_URL and a new secret')
    .action(async (_options: unknown, command: Command) => {
      print({ participantCount: await runRecordedAction(await getDependencies(), command, enqueueWebhookRenewals) });
    });
}
