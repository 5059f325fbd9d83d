import type { PageOpener } from './types';

/** A phone has no workers. */
export const pageOpener: PageOpener = () => ({ close: () => undefined });
