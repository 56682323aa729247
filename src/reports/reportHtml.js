import moment from 'moment';

import {html} from './html';
import {summarizeLuminaires} from './luminaire';
import {
  formatReportTime,
  renderLuminaire,
  renderPosition,
  renderResult,
} from './luminaireHtml';
import {REPORT_STYLE} from './reportStyle';

// The phone prints from one HTML string, with every photo embedded in it.
export const MAX_PDF_LUMINAIRE_COUNT = 500;
export const MAX_PDF_PHOTO_COUNT = 80;

const describePeriod = (luminaires) => {
  const times = luminaires.map(({time}) => time).filter(Boolean);
  if (times.length === 0) {
    return 'None recorded';
  }
  const dates = [Math.min(...times), Math.max(...times)].map((time) =>
    moment(time).format('D MMM YYYY'),
  );
  return [...new Set(dates)].join(' – ');
};

const renderFacts = (facts) =>
  html`<table class="facts">
    <tr>
      ${Object.keys(facts).map((label) => html`<th>${label}</th>`)}
    </tr>
    <tr>
      ${Object.values(facts).map((value) => html`<td>${value}</td>`)}
    </tr>
  </table>`;

const renderTotal = (className, count, label) =>
  html`<td class="${className}"><b>${count}</b>${label}</td>`;

const renderSummary = (luminaires) => {
  const {results, missingPositionCount} = summarizeLuminaires(luminaires);
  const totals = [
    renderTotal('neutral', luminaires.length, 'In this report'),
    results.map(({result, count, label}) => renderTotal(result, count, label)),
    missingPositionCount > 0 &&
      renderTotal('warning', missingPositionCount, 'No position'),
  ];
  return html`<h2>Summary</h2>
    <table class="totals">
      <tr>
        ${totals}
      </tr>
    </table>
    <p class="method secondary">
      “Verified” means that the settings were written to the controller, read
      back and found equal. Positions are WGS 84 latitude and longitude. Times
      are in the time zone of the phone that created this report.
    </p>`;
};

const renderOpenItems = (luminaires) => {
  const rows = luminaires.flatMap((luminaire, index) => {
    const {name, result, remarks, location} = luminaire;
    if (result === 'verified' && location !== null) {
      return [];
    }
    const positionRemarks = location === null ? ['No position recorded.'] : [];
    return html`<tr>
      <td class="secondary">${index + 1}</td>
      <td>${name}</td>
      <td>${renderResult(luminaire)}</td>
      <td>${[...remarks, ...positionRemarks].join(' ')}</td>
    </tr>`;
  });
  const table = html`<table class="list">
    <thead>
      <tr>
        <th class="number">No.</th>
        <th class="name">Name</th>
        <th class="result">Result</th>
        <th>Remarks</th>
      </tr>
    </thead>
    ${rows}
  </table>`;
  return html`<h2>Open items</h2>
    ${rows.length > 0 ? table : html`<p>None. Every luminaire is verified and has a position.</p>`}`;
};

const SIGNATURES = html`<table class="signatures secondary">
  <tr>
    <td><p class="line">Handed over: date, name, signature</p></td>
    <td>
      <p class="line">Accepted for the operator: date, name, signature</p>
    </td>
  </tr>
</table>`;

const renderRegister = (luminaires) =>
  html`<h2 class="new-page">Luminaires</h2>
    <table class="list">
      <thead>
        <tr>
          <th class="number">No.</th>
          <th>Name</th>
          <th class="serial">Serial</th>
          <th class="position">Position</th>
          <th class="firmware">Firmware</th>
          <th class="result">Result</th>
        </tr>
      </thead>
      ${luminaires.map(
        (luminaire, index) =>
          html`<tr>
            <td class="secondary">${index + 1}</td>
            <td>${luminaire.name}</td>
            <td>${luminaire.serial}</td>
            <td>${renderPosition(luminaire)}</td>
            <td>${luminaire.firmware ?? '–'}</td>
            <td>${renderResult(luminaire)}</td>
          </tr>`,
      )}
    </table>`;

/**
 * The commissioning report as a printable document. `photoUrisById` maps the id
 * of each device whose photo was read to a data URI, or to null on a failure.
 */
export const formatReportHtml = ({
  title,
  luminaires,
  photoUrisById,
  createdAt,
  userEmail,
  operatorId,
}) =>
  html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>Commissioning report: ${title}</title>
        ${REPORT_STYLE}
      </head>
      <body>
        <header>
          <p>Commissioning report</p>
          <h1>${title}</h1>
        </header>
        ${renderFacts({
          Operator: operatorId,
          'Period of work': describePeriod(luminaires),
          'Created by': userEmail,
          'Created with Polelux': formatReportTime(createdAt),
        })}
        ${[renderSummary(luminaires), renderOpenItems(luminaires), SIGNATURES]}
        ${renderRegister(luminaires)}
        <h2>Records</h2>
        ${luminaires.map((luminaire, index) =>
          renderLuminaire(
            luminaire,
            index + 1,
            photoUrisById[luminaire.deviceId],
          ),
        )}
      </body>
    </html>`.markup;
