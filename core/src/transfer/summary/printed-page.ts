/** Sized to fit both A4 and US Letter, in fonts that every device has. */
const STYLE = `
@page { margin: 14mm }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { margin: 0 auto; max-width: 690px; background: #fff; color: #26281C; overflow-wrap: anywhere;
  font: 12px/1.4 -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif }
h1 { margin: 0; font: 400 24px/1.2 Georgia, serif }
h1 bdi { margin-left: 8px; font-size: 16px }
h2 { margin: 12px 0 4px; padding-bottom: 3px; border-bottom: 1px solid #85836B; color: #4A5A1E;
  font-size: 12px; letter-spacing: .3px; break-after: avoid }
p { margin: 3px 0 }
dl { display: grid; grid-template-columns: 76px 1fr; gap: 3px 12px; margin: 10px 0 0; padding: 8px 12px;
  border: 1px solid #85836B; border-radius: 6px; line-height: 1.3 }
dt { font-weight: 600 }
dd { margin: 0 }
.soft, thead th { color: #5F5F4B }
.small { font-size: 11px }
.pair { display: flex; justify-content: space-between }
.pair > section { width: 48% }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
th, td { padding: 1px 0 1px 10px; border-bottom: 1px solid #E4DFCC; font-weight: 400; text-align: right; white-space: nowrap }
th:first-child { padding-left: 0; text-align: left }
thead th { font-size: 11px }
.tags { table-layout: fixed }
.tags th:first-child { width: 40%; overflow: hidden; text-overflow: ellipsis }
.tags th:nth-child(4) { width: 22% }
svg { display: block; width: 100%; margin-top: 6px }
svg text { fill: #5F5F4B; font-size: 11px }
footer { margin-top: 10px; color: #5F5F4B; font-size: 10px; line-height: 1.3 }
.reflections { break-before: page }
.reflection { margin: 10px 0; break-inside: avoid }
.reflection p { white-space: pre-wrap }
h3 { margin: 0; font-size: 12px }
`;

/** A whole document for printing. It can load nothing and run nothing. `title` and `body` are HTML. */
export const printedPage = (title: string, body: string, extraStyle = '') => `<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${title}</title><style>${STYLE}${extraStyle}</style></head>
<body><main>${body}
</main></body></html>
`;
