import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {repairHiddenValues} from '../../lighting/configRepair';
import {SECTIONS} from '../../lighting/configText';
import {validateConfig} from '../../lighting/configValidation';
import {saveProfile} from '../../redux/actions/profileActions';
import {
  selectControllerConfig,
  selectDraft,
} from '../../redux/reducers/configReducer';
import {showNotice} from '../../redux/reducers/noticeReducer';
import {selectIsStaff} from '../../redux/reducers/sessionReducer';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Card from '../components/Card';
import ConfigSummary from '../components/ConfigSummary';
import Content from '../components/Content';
import Footer from '../components/Footer';
import LeaveWarning from '../components/LeaveWarning';
import SignInPrompt from '../components/SignInPrompt';
import SwitchField from '../components/SwitchField';
import TextField from '../components/TextField';

// A profile has no location, so a missing one is not an error here.
const listConfigErrors = (config, info) =>
  validateConfig(config, {info, location: null})
    .filter(({code}) => code !== 'locationMissing')
    .map(
      ({section, message}) =>
        `${SECTIONS.find(({key}) => key === section).title}: ${message}`,
    );

const SaveProfileForm = ({device}) => {
  const deviceId = device.id;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isStaff = useSelector(selectIsStaff);
  const draft = useSelector((state) => selectDraft(state, deviceId));
  const controllerConfig = useSelector((state) =>
    selectControllerConfig(state, deviceId),
  );
  const [name, setName] = useState('');
  const [areEditsIncluded, setAreEditsIncluded] = useState(true);
  const [saveError, setSaveError] = useState(null);
  // 'editing', 'saving' or 'saved'
  const [phase, setPhase] = useState('editing');

  // In an effect, so that the LeaveWarning is inactive by then.
  useEffect(() => {
    if (phase === 'saved') {
      navigation.goBack();
    }
  }, [phase, navigation]);

  const config = repairHiddenValues(
    draft !== null && areEditsIncluded ? draft.config : controllerConfig,
    device,
  );
  const configErrors = listConfigErrors(config, device);
  const canSave = isStaff && configErrors.length === 0 && phase === 'editing';

  const handleSave = async () => {
    setPhase('saving');
    const {error} = await dispatch(saveProfile({name, config}));
    setSaveError(error);
    setPhase(error === null ? 'saved' : 'editing');
    if (error === null) {
      dispatch(
        showNotice({tone: 'success', title: `Saved as “${name.trim()}”`}),
      );
    }
  };

  return (
    <>
      <Content>
        {!isStaff && <SignInPrompt purpose="save profiles" />}
        {configErrors.length > 0 && (
          <Banner
            tone="error"
            title="These settings cannot be saved"
            message={configErrors.join('\n')}
            actions={[
              {
                title: 'Correct in Config',
                onPress: () =>
                  navigation.popTo('Device', {deviceId, tab: 'Config'}),
              },
            ]}
          />
        )}
        <Card>
          <TextField
            label="Profile name"
            placeholder="For example, Ring road"
            value={name}
            error={saveError}
            autoFocus={canSave}
            returnKeyType="done"
            onChangeText={(text) => {
              setName(text);
              setSaveError(null);
            }}
            onSubmitEditing={() => canSave && handleSave()}
          />
          {draft !== null && (
            <SwitchField
              label="Include unwritten edits"
              hint={
                areEditsIncluded
                  ? 'The profile gets your edits. The device is not changed.'
                  : 'The profile gets only what the device holds.'
              }
              value={areEditsIncluded}
              onChange={setAreEditsIncluded}
            />
          )}
        </Card>
        <ConfigSummary config={config} />
      </Content>
      <Footer>
        <Button
          title="Save profile"
          icon="bookmark-plus-outline"
          isDisabled={!canSave}
          isBusy={phase === 'saving'}
          onPress={handleSave}
        />
      </Footer>
      <LeaveWarning
        isActive={phase === 'editing' && name.trim() !== ''}
        title="Discard this profile?"
        message="It has not been saved."
      />
    </>
  );
};

export default SaveProfileForm;
