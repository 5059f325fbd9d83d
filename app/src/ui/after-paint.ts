const nextFrame = () => new Promise(requestAnimationFrame);

/**
 * Resolves once the state that was just set is on the screen. Await it before long work: a spinner that is
 * showing goes on turning, since it is animated off the JavaScript thread.
 */
export async function afterPaint(): Promise<void> {
  await nextFrame();
  await nextFrame();
  await new Promise((resolve) => setTimeout(resolve));
}
