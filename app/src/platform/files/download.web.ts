/** Safari reads a download's address some time after the click. */
const DOWNLOAD_GRACE_MS = 60_000;

export function download(name: string, content: BlobPart, type: string): true {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  return true;
}
