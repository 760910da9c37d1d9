import { escapeAttrValue } from 'xss';

import type { TrendChartProps } from '@/components/ui/TrendChart';
import { CHART, plot } from '@/domain/chart';

import type { SummarySheet } from './sheet';

// The library leaves "&" alone, which would print a typed "&lt;" as "<".
const text = (words: string) => escapeAttrValue(words.replace(/&/g, '&amp;'));

const STYLE = `
  @page { size: A4; margin: 14mm; }
  body { font: 10pt/1.4 -apple-system, Roboto, "Noto Sans", sans-serif; color: #000; margin: 0; }
  h1 { font-size: 20pt; margin: 0; }
  h2 { font-size: 12pt; margin: 14pt 0 4pt; padding-bottom: 2pt; border-bottom: 1.5pt solid; break-after: avoid; }
  p { margin: 3pt 0; }
  svg { display: block; width: 110mm; font-size: 8px; overflow: visible; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; border-bottom: 0.5pt solid #999; }
  th, td { padding: 3pt 0; text-align: left; vertical-align: top; white-space: pre-line; overflow-wrap: anywhere; }
  th { width: 30%; padding-right: 8pt; }
  footer { margin-top: 14pt; font-size: 8.5pt; }`;

const chart = ({ series, from, to, summary }: TrendChartProps) => {
  const { line, dots, dotSize, rules } = plot(series);
  const { width, height, left } = CHART;
  return `
    <svg viewBox="0 0 ${width} ${height + 8}" aria-hidden="true">
      ${rules.map(({ value, y }) => `<path d="M${left} ${y}H${width}" stroke="#999" stroke-width="0.5"/><text y="${y + 3}">${value}</text>`).join('')}
      <path d="${line}" fill="none" stroke="#000" stroke-width="1.2"/>
      <path d="${dots}" stroke="#000" stroke-width="${dotSize * 0.7}" stroke-linecap="round"/>
      <text x="${left}" y="${height + 5}">${text(from)}</text>
      <text x="${width}" y="${height + 5}" text-anchor="end">${text(to)}</text>
    </svg>
    <p>${text(summary)}</p>`;
};

const section = (part: SummarySheet['sections'][number]) => `
  <h2>${text(part.title)}</h2>
  ${part.chart ? chart(part.chart) : ''}
  ${part.note ? `<p>${text(part.note)}</p>` : ''}
  <table>${part.lines.map((line) => `<tr><th scope="row">${text(line.name)}</th><td>${text(line.text)}</td></tr>`).join('')}</table>`;

/** The summary as a black-and-white page that loads nothing. */
export const printedPage = ({ language, title, subtitle, sections, disclaimer }: SummarySheet) => `<!doctype html>
<html lang="${text(language)}">
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
    <title>${text(title)}</title>
    <style>${STYLE}</style>
  </head>
  <body>
    <h1>${text(title)}</h1>
    <p>${text(subtitle)}</p>
    ${sections.map(section).join('')}
    <footer>${text(disclaimer)}</footer>
  </body>
</html>`;
