/** The Mustache template of every sheet. It uses black and greys only, for office printers. */
export const SHEET_TEMPLATE = `<!DOCTYPE html>
<html lang="{{languageTag}}">
<head>
<meta charset="utf-8">
<title>{{competitionName}} {{title}}</title>
<style>
  @page { size: A4; margin: 12mm; }
  * { box-sizing: border-box; }
  body {
    margin: 0; color: #000; font: 10.5pt/1.35 sans-serif; overflow-wrap: break-word;
    -webkit-print-color-adjust: exact; print-color-adjust: exact;
  }
  header { margin-bottom: 4mm; padding-bottom: 2.5mm; border-bottom: 2pt solid #000; }
  h1 { margin: 0 0 1mm; font-size: 18pt; }
  h2 { margin: 4mm 0 1.5mm; font-size: 12pt; break-after: avoid; page-break-after: avoid; }
  p { margin: 0; white-space: pre-line; }
  .title { font-size: 12pt; font-weight: bold; }
  .note { margin-top: 1.5mm; font-size: 9pt; }
  table { width: 100%; margin-bottom: 3mm; border-collapse: collapse; table-layout: fixed; }
  thead { display: table-header-group; }
  tr { break-inside: avoid; page-break-inside: avoid; }
  th, td { padding: 1.6mm 2mm; border: 0.5pt solid #666; white-space: pre-line; }
  th { background: #e6e6e6; font-size: 9pt; }
  small { display: block; color: #444; font-size: 8.5pt; font-weight: normal; }
  .total td { background: #f0f0f0; font-weight: bold; }
  .strong { font-weight: bold; }
  .left { text-align: left; }
  .center { text-align: center; }
  .right { text-align: right; }
  .checkbox {
    display: inline-block; width: 4.5mm; height: 4.5mm; border: 1pt solid #000;
    line-height: 3.8mm; text-align: center; vertical-align: middle;
  }
</style>
</head>
<body>
<header>
  <p class="title">{{title}}</p>
  <h1>{{competitionName}}</h1>
  <p>{{subtitle}}</p>
  <p>{{facts}}</p>
</header>
{{#tables}}
{{#heading}}<h2>{{heading}}</h2>{{/heading}}
<table>
<thead><tr>{{#columns}}<th class="{{align}}"{{#width}} style="width: {{width}}%"{{/width}}>{{label}}</th>{{/columns}}</tr></thead>
<tbody>
{{#rows}}
<tr{{#isTotal}} class="total"{{/isTotal}}>
{{#cells}}
<td class="{{align}}{{#isStrong}} strong{{/isStrong}}"><span{{#isCheckbox}} class="checkbox"{{/isCheckbox}}>{{text}}</span>{{#detail}}<small>{{detail}}</small>{{/detail}}</td>
{{/cells}}
</tr>
{{/rows}}
</tbody>
</table>
{{/tables}}
{{#notes}}<p class="note">{{.}}</p>{{/notes}}
</body>
</html>`;
