import { ensureServer } from '../../cli/src/build/server';
import { ensureWebApp } from '../../cli/src/build/web';
import { Stack } from './stack';

/** One server, Postgres and web build for the whole run. The workers learn of them from the environment. */
export default async function globalSetup() {
  const [webDir] = await Promise.all([ensureWebApp(), ensureServer()]);
  const stack = await Stack.start({ BURNOUT_WEB_DIR: webDir, BURNOUT_TRUSTED_PROXIES: '127.0.0.1' });
  process.env.E2E_URL = stack.url;
  process.env.E2E_ADMIN_DATABASE_URL = stack.postgres.adminUrl;
  process.env.E2E_WEB_DIR = webDir;
  return () => stack.close();
}
