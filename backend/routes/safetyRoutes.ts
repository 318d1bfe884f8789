import type { Route } from './route.ts';

export const safetyRoutes: Route[] = [];
