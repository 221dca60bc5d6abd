import { createStore } from '@/lib/state/store';

/** The app's own scheme also addresses screens, so there only a song's worth of fields makes a chart link. */
function isChartLink(address: string): boolean {
  return /^irealb(ook)?:/i.test(address) || (/^chordchart:/i.test(address) && address.split(/=|%3D/i, 6).length === 6);
}

/** A chart link that opened the app. It is far too long for a route, so it waits here for the Import screen. */
export const incomingLink = createStore<string | null>(null);

/** The route for an address that the system hands to the app. */
export function routeOfSystemLink(address: string): string {
  if (!isChartLink(address)) return address;
  incomingLink.set(address);
  return '/import';
}
