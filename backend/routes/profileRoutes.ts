import type { Route } from './route.ts';

export const profileRoutes: Route[] = [];
