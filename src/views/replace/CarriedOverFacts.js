import {useSelector} from 'react-redux';

import {listConfigChanges} from '../../lighting/configChanges';
import {summarizeSection} from '../../lighting/configText';
import {formatLocation} from '../../lighting/location';
import {selectDraft} from '../../redux/reducers/configReducer';
import {getDeviceLocation} from '../../redux/reducers/deviceReducer';
import Banner from '../components/Banner';
import Card from '../components/Card';
import ChangeList from '../components/ChangeList';
import ChoiceGroup from '../components/ChoiceGroup';
import FactRow from '../components/FactRow';
import Hint from '../components/Hint';
import RowGroup from '../components/RowGroup';
import SectionTitle from '../components/SectionTitle';
import {SOURCE_LABELS, describeSource} from './sourceText';

/** What `device` hands to its replacement, for use inside a Content. */
const CarriedOverFacts = ({
  device,
  sources,
  sourceIndex,
  onSourceIndexChange,
}) => {
  const draft = useSelector((state) => selectDraft(state, device.id));
  const source = sources[sourceIndex];
  const location = getDeviceLocation(device);
  const hasPhoto = Boolean(
    device.pendingPhoto ? device.pendingPhoto.localUri : device.photoUri,
  );
  return (
    <>
      <Hint>
        Fit the new controller and switch it on. The old one is not needed, and
        you see every change before it is written.
      </Hint>
      <SectionTitle>Carried over from {device.serial}</SectionTitle>
      <RowGroup>
        <FactRow label="Name" value={device.name} />
        <FactRow label="Settings" value={describeSource(source)} />
        <FactRow
          label="Wiring"
          value={summarizeSection('output', source.config)}
        />
        <FactRow
          label="Location"
          value={location ? formatLocation(location) : 'None'}
        />
        <FactRow
          label="Photo"
          value={hasPhoto ? 'Yes' : 'None on this phone'}
        />
      </RowGroup>
      {draft !== null && (
        <Banner
          title="Unwritten edits are not carried over"
          message="They never reached the old controller."
        />
      )}
      {sources.length > 1 && (
        <>
          <SectionTitle>Which settings?</SectionTitle>
          <Card>
            <Hint>
              When it was last read, the controller held other settings than
              this phone last verified. A write failed, or another phone changed
              them.
            </Hint>
            <ChoiceGroup
              label="Settings to carry over"
              options={sources.map(({type}, index) => ({
                value: index,
                label: SOURCE_LABELS[type],
              }))}
              value={sourceIndex}
              onSelect={onSourceIndexChange}
            />
          </Card>
          <SectionTitle>From the verified write to the last read</SectionTitle>
          <ChangeList
            changes={listConfigChanges(sources[0].config, sources[1].config)}
          />
        </>
      )}
    </>
  );
};

export default CarriedOverFacts;
