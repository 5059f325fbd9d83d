/**
 * Keeps the app's files for offline use, and moves to a new release at a moment when that can cost nothing.
 * Entries and drafts are in the device's storage, which a release does not touch.
 */
export async function followReleases(): Promise<void> {
  // Browsers offer service workers only over HTTPS and on loopback.
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  if (!workers) return;

  let controlled = !!workers.controller;
  let outdated = false;
  workers.addEventListener('controllerchange', () => {
    outdated = controlled;
    controlled = true;
  });
  // The old release's files are gone, so a screen that had not been fetched can only come from the new one.
  addEventListener('vite:preloadError', () => outdated && location.reload());

  document.addEventListener('visibilitychange', async () => {
    const atRest = location.pathname === '/app/today' && !document.querySelector('[role=dialog]');
    if (document.hidden && outdated && atRest) location.reload();
    else if (!document.hidden) await (await workers.getRegistration())?.update().catch(ignoreOffline);
  });
  await workers.register('/sw.js').catch(ignoreOffline);
}

/** The next visit tries again. */
function ignoreOffline(): void {}
