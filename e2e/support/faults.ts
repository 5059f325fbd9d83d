import type { BrowserContext } from '@playwright/test';

const CSP_MARK = 'Content Security Policy violation:';

/** Collects what must never happen in any test: uncaught errors, policy violations and requests to others. */
export async function watchForFaults(context: BrowserContext, faults: string[]) {
  context.on('weberror', (fault) => faults.push(`Uncaught: ${fault.error().stack ?? fault.error()}`));
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1')
      faults.push(`Third-party request: ${request.url()}`);
  });
  context.on('console', (message) => {
    if (message.text().startsWith(CSP_MARK)) faults.push(message.text());
  });
  await context.addInitScript((mark) => {
    addEventListener('securitypolicyviolation', (event) =>
      console.error(`${mark} ${event.violatedDirective} blocked ${event.blockedURI}`),
    );
  }, CSP_MARK);
}
