import { figure } from '@burnout/core/calendar';

/** `1 entry`, `7,306 entries` */
export const entryCount = (count: number) => `${figure(count)} ${count === 1 ? 'entry' : 'entries'}`;
