import { readdirSync } from 'node:fs';

/** The path of every screen, such as `/song/[id]`. */
export const APP_ROUTES = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !/(^|\/)[_+]/.test(file))
  .map((file) => `/${file.replace(/\(\w+\)\//g, '').replace(/\/?(index)?\.tsx$/, '')}`)
  .sort();
