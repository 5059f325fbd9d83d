import type { RandomBytes } from '@burnout/core/keys';
import { v4 } from 'uuid';

export const newId = (): string => v4();

export const randomBytes: RandomBytes = (length) => crypto.getRandomValues(new Uint8Array(length));
