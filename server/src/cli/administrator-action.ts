import { userInfo } from 'node:os';
import { InvalidArgumentError, type Command } from 'commander';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import type { Queryable, Transaction } from '../infrastructure/database/database.js';
import type { Clock } from '../infrastructure/time.js';
import { administratorActions } from './tables.js';

/** Turns a zod schema into a commander argument parser. */
export function createArgumentParser<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text.trim());
    if (!result.success) throw new InvalidArgumentError(z.prettifyError(result.error));
    return result.data;
  };
}

export const parseId = createArgumentParser(z.uuid().toLowerCase());

/** Adds a command that changes data, and so requires --reason. */
export function addRecordedCommand(program: Command, name: string): Command {
  const parseReason = createArgumentParser(z.string().min(1));
  return program.command(name).requiredOption('--reason <text>', 'why, for the audit trail', parseReason);
}

/** Records `command` with its arguments and reason. A command with several transactions calls it before the first. */
export async function recordAction(db: Queryable, clock: Clock, command: Command): Promise<void> {
  const { reason, ...options } = command.opts<{ reason: string }>();
  await db.insert(administratorActions).values({
    command: command.name(),
    parameters: { arguments: command.args, options },
    reason,
    systemUserName: userInfo().username,
    createdAt: clock.now(),
  });
}

/** Runs `change` and records `command`, in one transaction. */
export function runRecordedAction<Result>(
  { db, clock }: Dependencies,
  command: Command,
  change: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await recordAction(tx, clock, command);
    return change(tx);
  });
}
