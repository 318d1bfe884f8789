import type { Route } from './route.ts';

export const staffRoutes: Route[] = [];
