import { readdirSync } from 'node:fs';

/** The path of every screen, such as `/song/[id]`. */
export const APP_ROUTES = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !/(^|\/)[_+]/.test(file))
  .map((file) => `/${file.replace(/\(\w+\)\//g, '').replace(/\/?(index)?\.tsx$/, '')}`)
  .sort();

/** An address for a route. Unless the route shows a song, a user or a shelf, it names nothing. */
export function pathOf(route: string, ids: { song: string; user: string }) {
  const known = { '/profile/[id]': ids.user, '/shelf/[id]': 'worship' };
  return route.replace('[level]', '1').replace(/\[\w+\]/g, known[route] ?? ids.song);
}
