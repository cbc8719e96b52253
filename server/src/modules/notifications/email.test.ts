import { expect, it } from 'vitest';
import { createUser } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import { enqueueEmail } from './email.js';

const server = await startTestServer();
const content = {
  sk: { subject: 'Predmet', heading: 'Nadpis', paragraphs: [] },
  en: { subject: 'Subject', heading: 'Heading', paragraphs: [] },
};

it('sends an email to a user in their language', async () => {
  const user = await createUser(server, { language: 'sk' });

  await enqueueEmail(server.db, { recipient: { userId: user.id }, content });
  await server.runJobs();

  expect(server.emails).toMatchObject([{ to: user.email, subject: 'Predmet' }]);
});

it('sends an email to SUPPORT_EMAIL in English', async () => {
  await enqueueEmail(server.db, { recipient: 'support', content });
  await server.runJobs();

  expect(server.emails).toMatchObject([{ to: 'podpora@prijato.example', subject: 'Subject' }]);
});

it('sends nothing to a user who is deleted meanwhile', async () => {
  const user = await createUser(server);
  await enqueueEmail(server.db, { recipient: { userId: user.id }, content });

  await server.request(user, 'DELETE', '/me');
  await server.runJobs();

  expect(server.emails).toEqual([]);
});
