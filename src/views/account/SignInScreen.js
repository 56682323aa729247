import {useEffect} from 'react';
import {useSelector} from 'react-redux';

import {selectIsStaff} from '../../redux/reducers/sessionReducer';
import Header from '../components/Header';
import Screen from '../components/Screen';
import SignInForm from './SignInForm';

/** Returns to the screen that opened it once the user is signed in. */
const SignInScreen = ({navigation}) => {
  const isStaff = useSelector(selectIsStaff);

  useEffect(() => {
    if (isStaff) {
      navigation.goBack();
    }
  }, [isStaff, navigation]);

  return (
    <Screen>
      <Header title="Sign in" leading="close" />
      <SignInForm />
    </Screen>
  );
};

export default SignInScreen;
