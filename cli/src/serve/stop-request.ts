const PARENT_POLL_MS = 200;

export interface StopRequest {
  made: Promise<void>;
  isMade(): boolean;
}

/** Ctrl-C, a closed terminal, a service manager's stop, or the death of the npm that runs us. */
export function watchForStop(): StopRequest {
  const parent = process.ppid;
  // npm cannot pass on a kill -9. Any other parent may end on purpose, as the shell does after `nohup`.
  const orphaned = () => process.env.npm_lifecycle_event !== undefined && process.ppid !== parent;
  let signalled = false;
  const made = new Promise<void>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => {
        signalled = true;
        resolve();
      });
    }
    setInterval(() => orphaned() && resolve(), PARENT_POLL_MS).unref();
  });
  return { made, isMade: () => signalled || orphaned() };
}
