import type { RouteExpectations } from './route-expectation.js';

export const walletRouteExpectations: RouteExpectations = {};
