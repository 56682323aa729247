import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {selectIsStaff} from '../../redux/reducers/sessionReducer';
import Button from '../components/Button';
import Content from '../components/Content';
import Footer from '../components/Footer';
import Header from '../components/Header';
import Screen from '../components/Screen';
import StateView from '../components/StateView';
import GuestPrompt from './GuestPrompt';

/** Replaces a screen whose profile was deleted, or whose session ended. */
const MissingProfileScreen = () => {
  const navigation = useNavigation();
  const isStaff = useSelector(selectIsStaff);
  return (
    <Screen>
      <Header title="Profile" />
      {isStaff ? (
        <>
          <Content>
            <StateView
              icon="bookmark-remove-outline"
              title="This profile has been deleted"
              message="Devices that were set up with it keep their settings."
            />
          </Content>
          <Footer>
            <Button title="Close" onPress={navigation.goBack} />
          </Footer>
        </>
      ) : (
        <GuestPrompt />
      )}
    </Screen>
  );
};

export default MissingProfileScreen;
