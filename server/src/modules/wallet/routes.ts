import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import type { App } from '../../infrastructure/http/app.js';
import { pageQuerySchema } from '../../infrastructure/http/pagination.js';
import { companyParamsSchema } from '../../infrastructure/http/schemas.js';
import { requirePermission } from '../companies/permissions.js';
import { reportSentPayment } from './claims.js';
import * as schemas from './schemas.js';
import { describeTopUp, listTopUps } from './top-up-responses.js';
import { cancelTopUp, createTopUpAsUser, requireTopUpPermission } from './top-ups.js';
import { getWallet, listWalletTransactions } from './wallet.js';

const companyPageRequest = { params: companyParamsSchema, querystring: pageQuerySchema };

export function registerWalletRoutes(app: App, { db }: Dependencies): void {
  app.get(
    '/companies/:companyId/wallet',
    { schema: { params: companyParamsSchema, response: { 200: schemas.walletSchema } } },
    async ({ userId, params }) => {
      await requirePermission(db, userId, params.companyId, 'read');
      return getWallet(db, params.companyId);
    },
  );

  app.get(
    '/companies/:companyId/wallet/transactions',
    { schema: { ...companyPageRequest, response: { 200: schemas.walletTransactionPageSchema } } },
    async ({ userId, params, query }) => {
      await requirePermission(db, userId, params.companyId, 'read');
      return listWalletTransactions(db, params.companyId, query);
    },
  );
}

export function registerTopUpRoutes(app: App, dependencies: Dependencies): void {
  const { db, clock } = dependencies;
  const topUpRouteSchema = { params: schemas.topUpParamsSchema, response: { 200: schemas.topUpSchema } };

  app.get(
    '/companies/:companyId/topups',
    { schema: { ...companyPageRequest, response: { 200: schemas.topUpPageSchema } } },
    async ({ userId, params, query }) => {
      await requirePermission(db, userId, params.companyId, 'read');
      return listTopUps(db, params.companyId, query);
    },
  );

  const headers = z.looseObject({ 'idempotency-key': z.string().min(1).max(255).optional() });
  app.post(
    '/topups',
    { schema: { headers, body: schemas.newTopUpSchema, response: { 201: schemas.topUpSchema } } },
    async ({ userId, headers, body }, reply) => {
      const topUp = await createTopUpAsUser(db, clock, userId, body, headers['idempotency-key']);
      return reply.status(201).send(await describeTopUp(dependencies, topUp));
    },
  );

  app.get('/topups/:topUpId', { schema: topUpRouteSchema }, async ({ userId, params }) =>
    describeTopUp(dependencies, await requireTopUpPermission(db, userId, params.topUpId, 'read')),
  );

  app.post('/topups/:topUpId/cancel', { schema: topUpRouteSchema }, async ({ userId, params }) => {
    await requireTopUpPermission(db, userId, params.topUpId, 'topUp');
    return describeTopUp(dependencies, await cancelTopUp(db, params.topUpId));
  });

  app.post(
    '/claims',
    { schema: { body: schemas.newClaimSchema, response: { 201: schemas.claimSchema } } },
    async ({ userId, body }, reply) => {
      const { companyId } = await requireTopUpPermission(db, userId, body.topUpId, 'topUp');
      return reply.status(201).send(await reportSentPayment(db, clock, companyId, body));
    },
  );
}
