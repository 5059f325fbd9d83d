// Hermes has no `crypto.getRandomValues` of its own.
import 'react-native-get-random-values';
import { v4 } from 'uuid';
import type { NewId } from './types';

export const newId: NewId = () => v4();
