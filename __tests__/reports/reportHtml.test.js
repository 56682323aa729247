import {formatReportHtml} from '../../src/reports/reportHtml';
import {UNREACHED_LUMINAIRE, createLuminaire} from './luminaireFixture';

const PHOTO_URI = 'data:image/jpeg;base64,AAAA';

const formatReport = (luminaires, fields) =>
  formatReportHtml({
    title: 'Mill Road',
    luminaires,
    photoUrisById: {},
    createdAt: Date.parse('2027-07-13T08:00:00Z'),
    userEmail: 'staff@city-north.test',
    operatorId: 'city-north',
    ...fields,
  });

const extractText = (html) =>
  html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');

test('a record has the serial, firmware, position, result and settings', () => {
  expect(extractText(formatReport([createLuminaire()]))).toMatch(
    /Mill Road 14 Verified Serial PX-2641-00187 .* Firmware 1\.80 Position -33\.92490, -70\.66930 .* Output DALI · broadcast/,
  );
});

test('the summary counts each result and the missing positions', () => {
  const luminaires = [
    createLuminaire(),
    createLuminaire({result: 'failed'}),
    UNREACHED_LUMINAIRE,
  ];
  expect(extractText(formatReport(luminaires))).toContain(
    '3 In this report 1 Verified 1 Failed 1 Skipped 1 No position',
  );
});

test('a verified luminaire without a position is an open item', () => {
  expect(
    extractText(formatReport([createLuminaire({location: null})])),
  ).toMatch(
    /Open items .* Mill Road 14 Verified No position recorded\. Handed over/,
  );
});

test('unknown values are not printed as null or undefined', () => {
  expect(extractText(formatReport([UNREACHED_LUMINAIRE]))).not.toMatch(
    /null|undefined|NaN|false|Invalid/,
  );
});

test('markup in any text is escaped', () => {
  const text = '<script>"&';
  const luminaire = createLuminaire({
    name: text,
    result: 'failed',
    remarks: [text],
    profileName: text,
    userEmail: text,
  });
  const html = formatReport([luminaire], {
    title: text,
    userEmail: text,
    operatorId: text,
  });
  expect(html).not.toContain('<script');
  expect(html).toContain('&lt;script&gt;&quot;&amp;');
});

test.each([
  [{'device-1': PHOTO_URI}, `src="${PHOTO_URI}"`],
  [{'device-1': null}, 'Could not be read'],
  [{}, 'Left out of this report'],
])('with the photos %j, the record has %j', (photoUrisById, expected) => {
  expect(
    formatReport([createLuminaire({hasPhoto: true})], {photoUrisById}),
  ).toContain(expected);
});
