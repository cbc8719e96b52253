import type { InjectOptions } from 'fastify';
import type { TestCompany, TestUser } from '../factories.js';
import type { TestServer } from '../test-server.js';

export const CALLER_KINDS = ['anonymous', 'outsider', 'processor', 'operator', 'owner'] as const;

type ExpectedStatuses = Record<(typeof CALLER_KINDS)[number], number>;

export interface RouteExpectation {
  statuses: ExpectedStatuses;
  /** Creates what the call needs in a new, active `company`. `companyId` is a path parameter by default. */
  prepare?(fixture: { server: TestServer; company: TestCompany; caller: TestUser | null }): Promise<{
    pathParameters?: Record<string, string | number>;
    query?: Record<string, string>;
    body?: InjectOptions['payload'];
    headers?: InjectOptions['headers'];
  }>;
}

/** Keyed by method and OpenAPI path, such as `GET /companies/{companyId}`. */
export type RouteExpectations = Record<string, RouteExpectation>;

export function expectForEveryone(status: number): ExpectedStatuses {
  return { anonymous: status, outsider: status, processor: status, operator: status, owner: status };
}

export function expectForUsers(status: number): ExpectedStatuses {
  return { ...expectForEveryone(status), anonymous: 401 };
}

export function expectForMembers(status: number): ExpectedStatuses {
  return { ...expectForUsers(status), outsider: 404 };
}

export function expectForOwnersAndOperators(status: number): ExpectedStatuses {
  return { ...expectForMembers(status), processor: 403 };
}

export function expectForOwners(status: number): ExpectedStatuses {
  return { ...expectForOwnersAndOperators(status), operator: 403 };
}
