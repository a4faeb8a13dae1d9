export type Line = [label: string, value: string];

export interface PrintedPage {
  title: string;
  html: string;
}

export interface Printer {
  print(page: PrintedPage): Promise<void>;
  /** As a PDF. A browser has none: its print dialog makes the PDF. */
  share?: (page: PrintedPage) => Promise<void>;
}

const STYLE = `body { font: 12pt/1.5 sans-serif; margin: 15mm }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 3mm 0; border-top: thin solid silver; text-align: left }`;

const escaped = (text: string): string => text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

export function receiptPage(town: string, title: string, lines: readonly Line[]): PrintedPage {
  const rows = lines.map(([label, value]) => `<tr><th>${escaped(label)}</th><td>${escaped(value)}</td></tr>`);
  const html = `<!doctype html><meta charset="utf-8"><title>${escaped(title)}</title><style>${STYLE}</style>
    <h1>${escaped(town)}</h1><h2>${escaped(title)}</h2><table>${rows.join('')}</table>`;
  return { title, html };
}
