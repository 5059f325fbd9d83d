import type { RandomBytes } from '@burnout/core/keys';
import { v4 } from 'uuid';
import type { NewId } from './types';

export const newId: NewId = () => v4();

export const randomBytes: RandomBytes = (length) => crypto.getRandomValues(new Uint8Array(length));
