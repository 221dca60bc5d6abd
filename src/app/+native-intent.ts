import { routeOfSystemLink } from '@/features/import/incoming-link';

export function redirectSystemPath({ path }: { path: string }): string {
  return routeOfSystemLink(path);
}
