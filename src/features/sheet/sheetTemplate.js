import { PAGE_SCRIPT } from './pageScript/pageScript';

// Black and greys only, for office printers. The page script sets the body's font size. Cells
// follow it fully; headings, notes and padding use calc() to follow it more or less steeply.
// The body always has the printable width, so the script measures the printed layout.
// Only iOS supports -webkit-touch-callout; there the margins come from createPdf instead of @page.
const STYLES = `
  @supports not (-webkit-touch-callout: none) { @page { size: A4; margin: 12mm; } }
  * { box-sizing: border-box; }
  body {
    --extra-padding: 0px;
    width: 185mm; margin: 0 auto; color: #000; background: #fff; font: 14px/1.25 sans-serif;
    word-break: break-word; font-variant-numeric: tabular-nums; -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact; print-color-adjust: exact;
  }
  h1, h2, p { margin: 0; white-space: pre-line; }
  .phrase { display: inline-block; white-space: nowrap; }
  header { padding-bottom: 0.5em; border-bottom: 2pt solid #000; font-size: calc(0.4em + 7px); }
  h1 { padding: 0.3em 0 0.15em; font-size: 1.8em; }
  h2 { padding-bottom: 0.3em; font-size: calc(0.6em + 7px); }
  .masthead { display: flex; align-items: baseline; justify-content: space-between; }
  .title { padding: 0.15em 0.7em; border: 1.5pt solid #000; font-size: 1.15em; font-weight: bold; }
  .revision, .page-header { color: #444; font-size: 11px; }
  section { padding-top: 0.8em; }
  .page-header { text-align: right; break-before: page; page-break-before: always; }
  table { width: 100%; border-collapse: collapse; }
  .min-content table { width: 1px; }
  .fixed-columns table { table-layout: fixed; }
  tr { break-inside: avoid; page-break-inside: avoid; }
  th, td { border: 0.5pt solid #888; }
  th { padding: 0.3em 0.55em; background: #e6e6e6; font-size: calc(0.4em + 5.5px); }
  th.center, th.right { width: 1px; }
  th.writable div { min-width: 12em; }
  td {
    --padding: calc(0.45em - 3px + var(--extra-padding));
    height: calc(1.25em + 2 * var(--padding)); padding: var(--padding) 0.45em;
  }
  .detail { color: #333; font-size: calc(0.5em + 3.5px); font-weight: normal; }
  .items { display: flex; flex-wrap: wrap; }
  .item { flex: 1 1 0%; min-width: 0; padding: 0 0.4em; }
  .two-columns .item { flex: 0 0 50%; padding: 0.1em 0.4em; }
  .divider td, .total td { border-top: 1.5pt solid #000; }
  .total td { background: #f0f0f0; font-weight: bold; }
  .has-note td { border-bottom: 0.5pt dotted #bbb; }
  .row-note td { height: auto; padding: 0.25em 0.45em; border-top: 0; }
  .row-note p, .note { font-size: calc(0.45em + 5.5px); line-height: 1.4; }
  .note { min-height: 0.7em; padding-top: 0.15em; }
  .strong { font-weight: bold; }
  .left { text-align: left; }
  .center { text-align: center; }
  .right { text-align: right; }
  .checkbox {
    width: 1.2em; height: 1.2em; margin: 0 auto; border: 1pt solid #000; line-height: 1;
  }
`;

const CONTENT = `<p class="{{textClass}}">{{text}}</p>{{#detail}}<p class="detail">{{detail}}</p>{{/detail}}`;

const CELL = [
  '<td class="{{align}}">',
  '{{#checkbox}}<div class="checkbox">{{text}}</div>{{/checkbox}}',
  `{{#content}}${CONTENT}{{/content}}`,
  `{{#list}}<div class="items">{{#items}}<div class="item">${CONTENT}</div>{{/items}}</div>{{/list}}`,
  '</td>',
].join('');

/** The Mustache template of every sheet. */
export const SHEET_TEMPLATE = `<!DOCTYPE html>
<html lang="{{languageTag}}">
<head>
<meta charset="utf-8">
<meta name="format-detection" content="telephone=no">
<title>{{competitionName}} {{title}}</title>
<style>${STYLES}</style>
<script id="layout">${PAGE_SCRIPT}</script>
</head>
<body data-type-size="{{typeSize}}">
<header>
  <div class="masthead"><p class="title">{{title}}</p><p class="revision">{{revision}}</p></div>
  <h1>{{competitionName}}</h1>
  <p class="strong">{{subtitle}}</p>
  <p>{{facts}}</p>
</header>
{{#tables}}
<section>
{{#heading}}<h2>{{heading}}</h2>{{/heading}}
<table>
<thead><tr>{{#columns}}<th class="{{columnClass}}"><div><p>{{label}}</p></div></th>{{/columns}}</tr></thead>
<tbody>
{{#rows}}
<tr class="{{rowClass}}">
{{#cells}}
${CELL}
{{/cells}}
</tr>
{{#note}}<tr class="row-note continued"><td colspan="{{columns.length}}"><p>{{note}}</p></td></tr>{{/note}}
{{/rows}}
</tbody>
</table>
</section>
{{/tables}}
<section>{{#noteLines}}<p class="note{{#hasShortNotes}} continued{{/hasShortNotes}}">{{.}}</p>{{/noteLines}}</section>
</body>
</html>`;
