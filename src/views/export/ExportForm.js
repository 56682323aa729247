import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {
  findExceededLimit,
  shareReport,
} from '../../redux/actions/exportActions';
import {selectIsStaff} from '../../redux/reducers/sessionReducer';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Card from '../components/Card';
import ChoiceGroup from '../components/ChoiceGroup';
import Content from '../components/Content';
import Footer from '../components/Footer';
import Hint from '../components/Hint';
import SignInPrompt from '../components/SignInPrompt';
import SwitchField from '../components/SwitchField';
import ReportSummary from './ReportSummary';

const FORMATS = [
  {
    value: 'pdf',
    label: 'PDF',
    hint: 'A commissioning report to hand over: a summary, then each luminaire’s position, settings, photo and result.',
  },
  {
    value: 'csv',
    label: 'CSV',
    hint: 'A table for Excel, with one row for each luminaire.',
  },
  {
    value: 'geoJson',
    label: 'GeoJSON',
    hint: 'A map layer for the operator’s GIS. Luminaires without a position are in its table, but not on the map.',
  },
];

const DELIMITERS = [
  {
    value: ',',
    label: 'Comma',
    hint: 'Choose this if your Excel uses decimal points (52.5).',
  },
  {
    value: ';',
    label: 'Semicolon',
    hint: 'Choose this if your Excel uses decimal commas (52,5).',
  },
];

const findOption = (options, value) =>
  options.find((option) => option.value === value);

// Excel expects semicolons where the decimal mark is a comma.
const getLocalDelimiter = () =>
  (0.5).toLocaleString().includes(',') ? ';' : ',';

const ExportForm = ({report}) => {
  const dispatch = useDispatch();
  const isStaff = useSelector(selectIsStaff);
  const [format, setFormat] = useState('pdf');
  const [delimiter, setDelimiter] = useState(getLocalDelimiter);
  const [shouldIncludePhotos, setShouldIncludePhotos] = useState(true);
  const [isSharing, setIsSharing] = useState(false);
  const options = {format, delimiter, shouldIncludePhotos};
  const exceededLimit = findExceededLimit(report, options);
  const {label, hint} = findOption(FORMATS, format);
  const {photoCount} = report.summary;

  const share = async () => {
    setIsSharing(true);
    await dispatch(shareReport(report, options));
    setIsSharing(false);
  };

  return (
    <>
      <Content>
        {!isStaff && <SignInPrompt purpose="export" />}
        <ReportSummary report={report} />
        <Card>
          <AppText variant="label">Format</AppText>
          <ChoiceGroup
            label="Format"
            options={FORMATS}
            value={format}
            onSelect={setFormat}
          />
          {exceededLimit ? <Banner {...exceededLimit} /> : <Hint>{hint}</Hint>}
        </Card>
        {format === 'pdf' && photoCount > 0 && (
          <Card>
            <SwitchField
              label="Include photos"
              hint={`${photoCount} of ${report.luminaires.length} with a photo`}
              value={shouldIncludePhotos}
              onChange={setShouldIncludePhotos}
            />
          </Card>
        )}
        {format === 'csv' && (
          <Card>
            <AppText variant="label">Separator</AppText>
            <ChoiceGroup
              label="Separator"
              options={DELIMITERS}
              value={delimiter}
              onSelect={setDelimiter}
            />
            <Hint>{findOption(DELIMITERS, delimiter).hint}</Hint>
          </Card>
        )}
      </Content>
      <Footer>
        <Button
          title={`Share ${label}`}
          icon="export-variant"
          isDisabled={!isStaff || exceededLimit !== null}
          isBusy={isSharing}
          onPress={share}
        />
      </Footer>
    </>
  );
};

export default ExportForm;
