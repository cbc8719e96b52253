import { randomInt, randomUUID } from 'node:crypto';
import type { Dependencies } from '../src/dependencies.js';
import { companies, memberships, type Role } from '../src/modules/companies/tables.js';
import { sessions, userEmails, users } from '../src/modules/users/tables.js';

type Store = Pick<Dependencies, 'db' | 'clock'>;

export type TestUser = typeof users.$inferSelect & { sessionId: string };
export type TestCompany = typeof companies.$inferSelect & { owner: TestUser };

/** Creates a signed-in user. */
export async function createUser(
  { db, clock }: Store,
  values: Partial<typeof users.$inferInsert> = {},
): Promise<TestUser> {
  const createdAt = clock.now();
  const email = `user-${randomUUID()}@example.com`;
  const [user] = await db
    .insert(users)
    .values({ email, authProvider: 'email', language: 'en', createdAt, ...values })
    .returning();
  await db.insert(userEmails).values({ email: user!.email, userId: user!.id, verifiedAt: createdAt });
  const [session] = await db.insert(sessions).values({ userId: user!.id, createdAt }).returning();
  return { ...user!, sessionId: session!.id };
}

export async function addMember(store: Store, company: { id: string }, role: Role, user?: TestUser): Promise<TestUser> {
  const member = user ?? (await createUser(store));
  await store.db
    .insert(memberships)
    .values({ companyId: company.id, userId: member.id, role, createdAt: store.clock.now() });
  return member;
}

/** Creates an active company with an owner. */
export async function createCompany(
  store: Store,
  values: Partial<typeof companies.$inferInsert> = {},
): Promise<TestCompany> {
  const dic = values.dic ?? String(randomInt(2_000_000_000, 3_000_000_000));
  const [company] = await store.db
    .insert(companies)
    .values({
      name: 'Kaviareň Lipka s.r.o.',
      ico: '52104873',
      dic,
      peppolId: `0245:${dic}`,
      status: 'active',
      feeCents: 10,
      createdAt: store.clock.now(),
      ...values,
    })
    .returning();
  return { ...company!, owner: await addMember(store, company!, 'owner') };
}
