import {html} from './html';

// Tables and blocks only: iOS does not keep flex and grid boxes on one page.
// The margin equals the one that the sharing adapter sets for iOS.
export const REPORT_STYLE = html`<style>
  @page {
    size: A4;
    margin: 12.7mm;
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
      font: 7.5pt sans-serif;
      color: #556078;
    }
  }
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    margin: 0;
    font:
      8.5pt/1.35 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    color: #121a2b;
    overflow-wrap: anywhere;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: 0;
    text-align: left;
    vertical-align: top;
  }
  th {
    font-weight: 400;
    color: #556078;
  }
  tr {
    page-break-inside: avoid;
  }
  p {
    margin: 0;
  }
  h2 {
    margin: 7mm 0 2mm;
    font-size: 12pt;
    color: #16264a;
    page-break-after: avoid;
  }
  .secondary {
    color: #556078;
  }
  .new-page {
    margin-top: 0;
    page-break-before: always;
  }

  header {
    padding: 7mm 8mm;
    border-bottom: 1.5mm solid #ffb224;
    background: #16264a;
    color: #fff;
  }
  header p {
    color: #ffb224;
    font-weight: 600;
    letter-spacing: 0.1em;
    text-transform: uppercase;
  }
  h1 {
    margin: 1.5mm 0 0;
    font-size: 21pt;
    font-weight: 600;
    line-height: 1.2;
  }
  .facts {
    margin-top: 5mm;
  }
  .facts td {
    padding-right: 4mm;
    font-size: 9.5pt;
    font-weight: 600;
  }
  .totals td {
    padding: 3mm;
    border-right: 1.5mm solid #fff;
  }
  .totals td:last-child {
    border-right: 0;
  }
  .totals b {
    display: block;
    font-size: 18pt;
    line-height: 1.15;
  }
  .method {
    margin-top: 3mm;
  }

  .neutral,
  .unverified {
    background: #e8ecf5;
  }
  .verified {
    background: #dff4e8;
    color: #136f45;
  }
  .skipped,
  .timersNotStarted,
  .warning {
    background: #fff0cf;
    color: #7a4b00;
  }
  .failed {
    background: #fce8e6;
    color: #b3261e;
  }
  .badge {
    display: inline-block;
    padding: 0.2mm 2mm;
    border-radius: 2mm;
    font-size: 7.5pt;
    font-weight: 600;
  }

  .list th {
    padding: 1.2mm 2mm 1.2mm 0;
    border-bottom: 0.4mm solid #16264a;
  }
  .list td {
    padding: 1.1mm 2mm 1.1mm 0;
    border-bottom: 0.2mm solid #dde2ec;
  }
  .list .number {
    width: 9mm;
  }
  .list .serial,
  .list .position,
  .list .result {
    width: 36mm;
  }
  .list .firmware {
    width: 17mm;
  }
  .list .name {
    width: 42mm;
  }
  .signatures {
    margin-top: 20mm;
  }
  .signatures .line {
    margin-right: 10mm;
    padding-top: 1mm;
    border-top: 0.2mm solid #121a2b;
  }

  article {
    margin-bottom: 3.5mm;
    border: 0.2mm solid #c5ccdc;
    page-break-inside: avoid;
  }
  .heading td {
    padding: 1.8mm 3mm;
    background: #f2f4f8;
    vertical-align: middle;
  }
  .heading td:last-child {
    width: 45mm;
    text-align: right;
  }
  h3 {
    margin: 0;
    font-size: 10.5pt;
  }
  .remarks {
    padding: 1.5mm 3mm;
    white-space: pre-line;
  }
  .body {
    padding: 2.5mm 3mm;
  }
  .body .identity {
    width: 68mm;
    padding-right: 5mm;
  }
  .identity th {
    width: 16mm;
  }
  .settings th {
    width: 36mm;
  }
  .identity th,
  .identity table td,
  .settings th,
  .settings td {
    padding-bottom: 0.6mm;
  }
  img {
    display: block;
    max-width: 100%;
    max-height: 38mm;
    margin-top: 1.5mm;
  }
</style>`;
