import {useNavigation} from '@react-navigation/native';

import Button from '../components/Button';
import Content from '../components/Content';
import Footer from '../components/Footer';
import StateView from '../components/StateView';

/** The body and footer that a guest sees in place of the profile list. */
const GuestPrompt = () => {
  const navigation = useNavigation();
  return (
    <>
      <Content>
        <StateView
          icon="bookmark-multiple-outline"
          tone="warning"
          title="Sign in to use profiles"
          message="A profile gives a whole street the same settings, and your colleagues can use it too."
        />
      </Content>
      <Footer isPlain>
        <Button
          title="Sign in"
          icon="login"
          onPress={() => navigation.navigate('SignIn')}
        />
      </Footer>
    </>
  );
};

export default GuestPrompt;
