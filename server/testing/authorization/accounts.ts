import type { RouteExpectations } from './route-expectation.js';

export const accountRouteExpectations: RouteExpectations = {};
