import {formatReportCsv} from '../../reports/reportCsv';
import {formatReportGeoJson} from '../../reports/reportGeoJson';
import {
  MAX_PDF_LUMINAIRE_COUNT,
  MAX_PDF_PHOTO_COUNT,
  formatReportHtml,
} from '../../reports/reportHtml';
import {showNotice} from '../reducers/noticeReducer';
import {selectSession} from '../reducers/sessionReducer';

/** Returns the user-facing `{title, message}` of an exceeded limit, or null. */
export const findExceededLimit = (
  {luminaires, summary},
  {format, shouldIncludePhotos},
) => {
  if (format !== 'pdf') {
    return null;
  }
  if (luminaires.length > MAX_PDF_LUMINAIRE_COUNT) {
    return {
      title: `A PDF holds up to ${MAX_PDF_LUMINAIRE_COUNT} luminaires`,
      message: 'Choose CSV or GeoJSON, or export single days from History.',
    };
  }
  if (shouldIncludePhotos && summary.photoCount > MAX_PDF_PHOTO_COUNT) {
    return {
      title: `A PDF holds up to ${MAX_PDF_PHOTO_COUNT} photos`,
      message: 'Switch photos off, or export single days from History.',
    };
  }
  return null;
};

// One at a time, to limit memory. The report names a photo that is unreadable.
const readPhotos = async (photoStore, luminaires) => {
  const photoUrisById = {};
  for (const {deviceId} of luminaires.filter(({hasPhoto}) => hasPhoto)) {
    photoUrisById[deviceId] = await photoStore
      .readDataUri(deviceId)
      .catch(() => null);
  }
  return photoUrisById;
};

const sharePdf =
  ({title, fileName, luminaires}, {shouldIncludePhotos}) =>
  async (dispatch, getState, {sharing, photoStore, clock}) => {
    const {email, operatorId} = selectSession(getState());
    const html = formatReportHtml({
      title,
      luminaires,
      photoUrisById: shouldIncludePhotos
        ? await readPhotos(photoStore, luminaires)
        : {},
      createdAt: clock.now(),
      userEmail: email,
      operatorId,
    });
    return sharing.sharePdf({fileName: `${fileName}.pdf`, html});
  };

const shareCsv =
  ({fileName, luminaires}, {delimiter}) =>
  (dispatch, getState, {sharing}) =>
    sharing.shareText({
      fileName: `${fileName}.csv`,
      mimeType: 'text/csv',
      text: formatReportCsv(luminaires, {delimiter}),
    });

const shareGeoJson =
  ({fileName, luminaires}) =>
  (dispatch, getState, {sharing}) =>
    sharing.shareText({
      fileName: `${fileName}.geojson`,
      mimeType: 'application/geo+json',
      text: formatReportGeoJson(luminaires),
    });

const SHARE_ACTIONS = {pdf: sharePdf, csv: shareCsv, geoJson: shareGeoJson};

const reportExportFailure = ({title, message}) =>
  showNotice({tone: 'error', title, description: message});

/**
 * Opens the share sheet with the result of `loadReport`. `options` is
 * `{format: 'pdf' | 'csv' | 'geoJson', delimiter, shouldIncludePhotos}`.
 */
export const shareReport = (report, options) => async (dispatch, getState) => {
  const refusal =
    selectSession(getState()) === null
      ? {title: 'Sign in to export', message: 'This needs a staff account.'}
      : findExceededLimit(report, options);
  if (refusal !== null) {
    dispatch(reportExportFailure(refusal));
    return;
  }
  try {
    await dispatch(SHARE_ACTIONS[options.format](report, options));
  } catch {
    dispatch(
      reportExportFailure({
        title: 'The file could not be shared',
        message: 'Check that the phone has free storage space, and try again.',
      }),
    );
  }
};
