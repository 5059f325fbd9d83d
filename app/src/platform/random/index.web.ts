import { v4 } from 'uuid';
import type { NewId } from './types';

export const newId: NewId = () => v4();
