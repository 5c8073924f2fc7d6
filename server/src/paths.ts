import { fileURLToPath } from 'node:url';

// Source files and their bundles both lie two folders below the repository's root.
const fromRoot = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const CONTENT_DIR = fromRoot('content');
export const MIGRATIONS_DIR = fromRoot('server/migrations');
export const PUBLIC_DIR = fromRoot('server/public');
export const WEB_BUILD_DIR = fromRoot('dist/web');
