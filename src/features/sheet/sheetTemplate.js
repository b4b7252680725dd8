import { PAGINATION_SCRIPT } from './paginationScript';

// Black and greys only, for office printers. Sizes are in em, so that one font size scales a sheet.
// The body always has the printable width, so the pagination script measures the printed layout.
// Only iOS supports -webkit-touch-callout; there the margins come from createPdf instead of @page.
const STYLES = `
  @supports not (-webkit-touch-callout: none) { @page { size: A4; margin: 12mm; } }
  * { box-sizing: border-box; }
  body {
    width: 185mm; margin: 0 auto; color: #000; background: #fff; font: 10.5pt/1.35 sans-serif;
    overflow-wrap: break-word; font-variant-numeric: tabular-nums; -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact; print-color-adjust: exact;
  }
  .single-page { font-size: 12pt; }
  .large-type { font-size: 14pt; }
  h1, h2, p { margin: 0; }
  p, th, td { white-space: pre-line; }
  header { padding-bottom: 0.6em; border-bottom: 2pt solid #000; }
  h1 { padding: 0.3em 0 0.15em; font-size: 1.8em; line-height: 1.25; }
  h2 { padding-bottom: 0.3em; font-size: 1.2em; }
  .masthead { display: flex; align-items: baseline; justify-content: space-between; }
  .title { padding: 0.15em 0.7em; border: 1.5pt solid #000; font-size: 1.15em; font-weight: bold; }
  .revision, .page-header { color: #444; font-size: 0.8em; }
  section { padding-top: 1em; }
  .page-header { text-align: right; break-before: page; page-break-before: always; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  thead { display: table-header-group; }
  tr { break-inside: avoid; page-break-inside: avoid; }
  th, td { padding: 0.35em 0.55em; border: 0.5pt solid #888; }
  th { background: #e6e6e6; font-size: 0.85em; }
  small { display: block; color: #333; font-size: 0.8em; font-weight: normal; }
  .divider td, .total td { border-top: 1.5pt solid #000; }
  .total td { background: #f0f0f0; font-weight: bold; }
  .strong { font-weight: bold; }
  .left { text-align: left; }
  .center { text-align: center; }
  .right { text-align: right; }
  .spacious td { height: 3.2em; }
  .checkbox {
    display: inline-block; width: 1.2em; height: 1.2em; border: 1pt solid #000;
    line-height: 1; text-align: center; vertical-align: middle;
  }
  footer { padding-top: 0.5em; }
  .note { padding-top: 0.3em; font-size: 0.9em; }
`;

/** The Mustache template of every sheet. */
export const SHEET_TEMPLATE = `<!DOCTYPE html>
<html lang="{{languageTag}}">
<head>
<meta charset="utf-8">
<meta name="format-detection" content="telephone=no">
<title>{{competitionName}} {{title}}</title>
<style>${STYLES}</style>
<script id="pagination">${PAGINATION_SCRIPT}</script>
</head>
<body{{#bodyClass}} class="{{bodyClass}}"{{/bodyClass}}>
<header>
  <div class="masthead"><p class="title">{{title}}</p><p class="revision">{{revision}}</p></div>
  <h1>{{competitionName}}</h1>
  <p class="strong">{{subtitle}}</p>
  <p>{{facts}}</p>
</header>
{{#tables}}
<section>
{{#heading}}<h2>{{heading}}</h2>{{/heading}}
<table{{#isSpacious}} class="spacious"{{/isSpacious}}>
<thead><tr>{{#columns}}<th class="{{align}}"{{#width}} style="width: {{width}}%"{{/width}}>{{label}}</th>{{/columns}}</tr></thead>
<tbody>
{{#rows}}
<tr{{#rowClass}} class="{{rowClass}}"{{/rowClass}}>
{{#cells}}
<td class="{{align}}{{#isStrong}} strong{{/isStrong}}"><span{{#isCheckbox}} class="checkbox"{{/isCheckbox}}>{{text}}</span>{{#detail}}<small>{{detail}}</small>{{/detail}}</td>
{{/cells}}
</tr>
{{/rows}}
</tbody>
</table>
</section>
{{/tables}}
<footer>{{#notes}}<p class="note">{{.}}</p>{{/notes}}</footer>
</body>
</html>`;
