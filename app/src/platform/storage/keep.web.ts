/**
 * Firefox shows a prompt at each request until one is granted, so the app asks once. It asks once more when
 * installed, since that is when other browsers grant it.
 */
async function askOnce() {
  const key = `asked-to-persist/${matchMedia('(display-mode: standalone)').matches ? 'installed' : 'tab'}`;
  if (localStorage.getItem(key)) return;
  localStorage.setItem(key, '1');
  // Only secure origins have `navigator.storage`.
  await navigator.storage?.persist();
}

/** A refusal changes nothing that we could act on. */
export const keep = () => void askOnce().catch(() => undefined);
