import { encode } from 'html-entities';

export const SHEET_NAME = 'burnout-tracker-recovery-key';

const linesOf = (key: string, email: string, server: string) => [
  'Burnout Score Tracker: recovery key',
  key,
  `For ${email} at ${server}`,
  'If you forget your password, choose "Forgot your password?". After the reset, this key opens your journal.',
  'Keep it private, and away from devices and printers that your employer runs.',
];

export const sheetText = (...parts: Parameters<typeof linesOf>) => `${linesOf(...parts).join('\n\n')}\n`;

export function sheetPage(...parts: Parameters<typeof linesOf>): string {
  const [title, key, ...rest] = linesOf(...parts).map((line) => encode(line));
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>${title}</title>
<body style="font: 12pt/1.5 sans-serif; margin: 2cm"><h1 style="font-size: 16pt">${title}</h1>
<p style="font: bold 16pt monospace">${key}</p>${rest.map((line) => `<p>${line}</p>`).join('')}</body></html>`;
}
