import { PUBLIC_ROUTES } from '@/constants/contract.generated';

const PUBLIC_ROUTE_PATTERNS = PUBLIC_ROUTES.map(
  (route) => new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`),
);

/** Requests to public routes carry no token, so browsing is never linked to an account. */
export function isPublicRoute(method: string, path: string): boolean {
  return PUBLIC_ROUTE_PATTERNS.some((pattern) => pattern.test(`${method} ${path}`));
}
