import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {getNumberingErrors} from '../../lighting/poleNumbering';
import {startBatch} from '../../redux/actions/batchActions';
import {selectProfiles} from '../../redux/reducers/profileReducer';
import {selectIsStaff} from '../../redux/reducers/sessionReducer';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Content from '../components/Content';
import Footer from '../components/Footer';
import Hint from '../components/Hint';
import LeaveWarning from '../components/LeaveWarning';
import SectionTitle from '../components/SectionTitle';
import SignInPrompt from '../components/SignInPrompt';
import FinishedBatchList from './FinishedBatchList';
import NumberingFields from './NumberingFields';
import ProfileFields from './ProfileFields';

const INITIAL_NUMBERING = {streetName: '', firstPoleNumber: 1, poleStep: 1};

const BatchSetup = ({initialProfileId}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isStaff = useSelector(selectIsStaff);
  const profiles = useSelector(selectProfiles);
  const [profileId, setProfileId] = useState(initialProfileId);
  const [includeWiring, setIncludeWiring] = useState(false);
  const [numbering, setNumbering] = useState(INITIAL_NUMBERING);
  const profile = profiles.find(({id}) => id === profileId) ?? null;
  const errors = getNumberingErrors(numbering);
  const hasProfiles = profiles.length > 0;

  // The screen names the chosen profile from here on.
  const handleStart = () => {
    navigation.setParams({profileId});
    dispatch(startBatch({profileId, includeWiring, numbering}));
  };

  return (
    <>
      <Content>
        {!isStaff && <SignInPrompt purpose="commission a street" />}
        <Hint>
          Each scan names the pole, stores its position, writes the profile,
          checks it and blinks the lamp. It needs no internet.
        </Hint>
        {isStaff && !hasProfiles && (
          <Banner
            title="No profiles saved"
            message="Connect to one controller, set it up, and choose “Save as profile” in its menu."
            actions={[
              {title: 'Scan QR', onPress: () => navigation.navigate('Scan')},
            ]}
          />
        )}
        <SectionTitle>Profile</SectionTitle>
        <ProfileFields
          profiles={profiles}
          profile={profile}
          includeWiring={includeWiring}
          onProfileChange={setProfileId}
          onIncludeWiringChange={setIncludeWiring}
        />
        <SectionTitle>Pole names</SectionTitle>
        <NumberingFields
          numbering={numbering}
          errors={errors}
          onChange={setNumbering}
        />
        <FinishedBatchList />
      </Content>
      <Footer>
        <Button
          title="Start scanning"
          icon="qrcode-scan"
          isDisabled={profile === null || Object.values(errors).some(Boolean)}
          onPress={handleStart}
        />
      </Footer>
      <LeaveWarning
        isActive={numbering.streetName.trim() !== ''}
        title="Discard this set-up?"
        message="The batch has not started."
      />
    </>
  );
};

export default BatchSetup;
