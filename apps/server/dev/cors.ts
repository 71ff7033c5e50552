import { cors } from 'hono/cors';

/** The browser preview has its own origin. A phone needs no CORS, so the release has none. */
export const allowBrowserPreview = cors({
  exposeHeaders: ['Retry-After', 'Content-Disposition'],
  maxAge: 3600,
});
