export const figure = (count: number) => count.toLocaleString('en-GB');

/** `1 entry`, `7,306 entries` */
export const entryCount = (count: number) => `${figure(count)} ${count === 1 ? 'entry' : 'entries'}`;
