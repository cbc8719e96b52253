import { expect, it } from 'vitest';
import { addMember, createCompany } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/test-server.js';
import { requirePermission } from './permissions.js';

const server = await startTestServer();

it('answers each of several concurrent checks for its own user and company', async () => {
  const [company, otherCompany] = [await createCompany(server), await createCompany(server)];
  const processor = await addMember(server, company, 'processor');
  const checks = [
    [otherCompany.owner, company],
    [processor, company],
    [processor, otherCompany],
    [company.owner, company],
    [processor, company],
  ];

  const results = await Promise.all(
    checks.map(([user, { id }]) =>
      requirePermission(server.db, user.id, id, 'read').then(
        ({ role }) => role,
        ({ statusCode }) => statusCode,
      ),
    ),
  );

  expect(results).toEqual([404, 'processor', 404, 'owner', 'processor']);
});
