import type { Route } from './route.ts';

export const discoverRoutes: Route[] = [];
