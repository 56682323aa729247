import moment from 'moment';

import {KIND_LABELS} from '../lighting/infoSchema';
import {formatLocation} from '../lighting/location';
import {joinParts} from '../lighting/valueText';
import {bindUnits} from '../lighting/valueText';
import {html} from './html';
import {RESULT_LABELS} from './luminaire';
import {describeSettings} from './settingsText';

export const formatReportTime = (time) =>
  moment(time).format('D MMM YYYY, HH:mm');

export const renderResult = ({result}) =>
  html`<span class="badge ${result}">${RESULT_LABELS[result]}</span>`;

export const renderPosition = ({location}) =>
  location === null
    ? html`<span class="badge warning">No position</span>`
    : formatLocation(location);

// Leaves out the rows whose value is unknown.
const renderRows = (rows) =>
  rows
    .filter(([, value]) => value)
    .map(
      ([label, value]) =>
        html`<tr>
          <th>${label}</th>
          <td>${value}</td>
        </tr>`,
    );

const describePhoto = ({hasPhoto}, photoUri) => {
  if (!hasPhoto) {
    return 'None';
  }
  if (photoUri === undefined) {
    return 'Left out of this report';
  }
  return photoUri === null ? 'Could not be read' : null;
};

const renderIdentity = (luminaire, photoUri) => {
  const {serial, kind, powerW, firmware, time} = luminaire;
  const rows = renderRows([
    ['Serial', serial],
    ['Type', joinParts(KIND_LABELS[kind], powerW && `${powerW} W`)],
    ['Firmware', firmware ?? 'Not read'],
    ['Position', renderPosition(luminaire)],
    ['Time', time && formatReportTime(time)],
    ['By', luminaire.userEmail],
    ['Photo', describePhoto(luminaire, photoUri)],
  ]);
  return html`<table>
      ${rows}
    </table>
    ${photoUri ? html`<img src="${photoUri}" alt="Installation photo" />` : null}`;
};

const renderSettings = ({config, profileName}) => {
  if (config === null) {
    return html`<p class="secondary">No confirmed settings are on record.</p>`;
  }
  const rows = renderRows([
    ['Profile', profileName],
    ...describeSettings(config).map(({title, lines}) => [
      title,
      lines.map((line) => html`<p>${bindUnits(line)}</p>`),
    ]),
  ]);
  return html`<table class="settings">
    ${rows}
  </table>`;
};

const renderRemarks = ({result, remarks}) => {
  const tone = result === 'verified' ? 'neutral' : result;
  return html`<p class="remarks ${tone}">${remarks.join(' ')}</p>`;
};

/**
 * One luminaire's record. `photoUri` is a data URI, null if reading the photo
 * failed, or undefined if it was not read.
 */
export const renderLuminaire = (luminaire, number, photoUri) =>
  html`<article>
    <table class="heading">
      <tr>
        <td>
          <h3><span class="secondary">${number}.</span> ${luminaire.name}</h3>
        </td>
        <td>${renderResult(luminaire)}</td>
      </tr>
    </table>
    ${luminaire.remarks.length > 0 && renderRemarks(luminaire)}
    <div class="body">
      <table>
        <tr>
          <td class="identity">${renderIdentity(luminaire, photoUri)}</td>
          <td>${renderSettings(luminaire)}</td>
        </tr>
      </table>
    </div>
  </article>`;
