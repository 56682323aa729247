import {useNavigation} from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {computeDistanceM, formatDistance} from '../../lighting/location';
import {setDeviceLocation} from '../../redux/actions/locationActions';
import {getDeviceLocation} from '../../redux/reducers/deviceReducer';
import {selectIsStaff} from '../../redux/reducers/sessionReducer';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Content from '../components/Content';
import Footer from '../components/Footer';
import LeaveWarning from '../components/LeaveWarning';
import SignInPrompt from '../components/SignInPrompt';
import CoordinateFields from './CoordinateFields';
import PhonePositionCard from './PhonePositionCard';
import {
  formatCoordinateTexts,
  parseCoordinateTexts,
  splitCoordinateTexts,
} from './coordinateTexts';

const LocationForm = ({device}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isStaff = useSelector(selectIsStaff);
  const storedLocation = getDeviceLocation(device);
  const storedTexts = formatCoordinateTexts(storedLocation);
  const [texts, setTexts] = useState(storedTexts);
  const [lastFix, setLastFix] = useState(null);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const [isSaved, setIsSaved] = useState(false);

  // In an effect, so that the LeaveWarning is inactive by then.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const location = parseCoordinateTexts(splitCoordinateTexts(texts));
  const isMoved =
    location !== null && !isEqual(formatCoordinateTexts(location), storedTexts);

  const handleFix = (fix) => {
    setLastFix(fix);
    setTexts(formatCoordinateTexts(fix));
  };

  const handleSave = () => {
    if (!isStaff) {
      return;
    }
    if (isMoved) {
      dispatch(setDeviceLocation(device.id, location));
    }
    setAreErrorsShown(location === null);
    setIsSaved(location !== null);
  };

  return (
    <>
      <Content>
        {!isStaff && <SignInPrompt purpose="edit the location" />}
        <PhonePositionCard
          fix={isEqual(texts, formatCoordinateTexts(lastFix)) ? lastFix : null}
          isDisabled={!isStaff}
          onFix={handleFix}
        />
        <CoordinateFields
          texts={texts}
          areErrorsShown={areErrorsShown}
          isDisabled={!isStaff}
          onChange={setTexts}
          onSubmit={handleSave}
        />
        {isMoved && storedLocation !== null && (
          <Banner
            tone="neutral"
            icon="map-marker-distance"
            message={`${formatDistance(computeDistanceM(storedLocation, location))} from the stored location`}
          />
        )}
      </Content>
      <Footer>
        <Button
          title="Save location"
          icon="check"
          isDisabled={!isStaff}
          onPress={handleSave}
        />
      </Footer>
      <LeaveWarning isActive={!isSaved && !isEqual(texts, storedTexts)} />
    </>
  );
};

export default LocationForm;
