import { setTimeout as sleep } from 'node:timers/promises';
import { eq, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import { ThrottledError, type Participant, type ParticipantPage } from '../../adapters/access-point/access-point.js';
import type { Dependencies } from '../../dependencies.js';
import type { Queryable } from '../../infrastructure/database/database.js';
import { enqueueParticipantAccessWrite } from './jobs.js';
import { participants } from './tables.js';

async function* listParticipantPages(
  { accessPoint }: Dependencies,
  signal: AbortSignal,
): AsyncGenerator<Participant[]> {
  async function getPage(pageToken?: string): Promise<ParticipantPage> {
    signal.throwIfAborted();
    try {
      return await accessPoint.registry.listParticipants(pageToken);
    } catch (error) {
      if (!(error instanceof ThrottledError)) throw error;
      // A long list needs several windows of the request limit, so starting again would never reach its end.
      await sleep(error.retryAfterMs, undefined, { signal });
      return getPage(pageToken);
    }
  }

  let pageToken: string | undefined;
  do {
    const page = await getPage(pageToken);
    yield uniqBy(page.participants, ({ peppolId }) => peppolId);
    pageToken = page.nextPageToken;
  } while (pageToken);
}

/** Returns the participants that are new or changed. */
async function saveParticipants(
  db: Queryable,
  listedParticipants: Participant[],
): Promise<Pick<Participant, 'isReceiving'>[]> {
  if (listedParticipants.length === 0) return [];
  const { isListed, isReceiving, legalName, officialEmail } = participants;
  return db
    .insert(participants)
    .values(listedParticipants.map((participant) => ({ ...participant, isListed: true })))
    .onConflictDoUpdate({
      target: participants.peppolId,
      set: {
        isListed: true,
        isReceiving: sql`excluded.is_receiving`,
        legalName: sql`excluded.legal_name`,
        officialEmail: sql`excluded.official_email`,
      },
      setWhere: sql`(${isListed}, ${isReceiving}, ${legalName}, ${officialEmail})
        is distinct from (true, excluded.is_receiving, excluded.legal_name, excluded.official_email)`,
    })
    .returning({ isReceiving });
}

/** Copies the access point's whole participant list. */
export async function syncParticipants(dependencies: Dependencies, signal: AbortSignal): Promise<void> {
  const { db } = dependencies;
  const storedRows = await db
    .select({ peppolId: participants.peppolId })
    .from(participants)
    .where(eq(participants.isListed, true));
  const unlistedIds = new Set(storedRows.map(({ peppolId }) => peppolId));

  for await (const page of listParticipantPages(dependencies, signal)) {
    await db.transaction(async (tx) => {
      const changedRows = await saveParticipants(tx, page);
      // This restores the access of a participant that an earlier list omitted.
      if (changedRows.some(({ isReceiving }) => isReceiving)) await enqueueParticipantAccessWrite(tx);
    });
    for (const { peppolId } of page) unlistedIds.delete(peppolId);
  }
  await db
    .update(participants)
    .set({ isListed: false, isReceiving: false, legalName: null, officialEmail: null })
    .where(sql`${participants.peppolId} = any(${sql.param([...unlistedIds])})`);
}

/** Copies one participant, if the access point lists it. The provider offers no look-up by ID. */
export async function syncParticipant(
  dependencies: Dependencies,
  peppolId: string,
  signal: AbortSignal,
): Promise<void> {
  for await (const page of listParticipantPages(dependencies, signal)) {
    const participant = page.find((candidate) => candidate.peppolId === peppolId);
    if (participant) {
      await saveParticipants(dependencies.db, [participant]);
      return;
    }
  }
}
