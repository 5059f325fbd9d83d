import type { Sharing } from './types';

async function share(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    // That is how a browser says that the person closed the sheet.
    if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
  }
}

export const sharing: Sharing = {
  copy: async (text) => navigator.clipboard.writeText(text),
  share: 'share' in navigator ? share : null,
};
