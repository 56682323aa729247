import {useEffect, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {signIn} from '../../redux/actions/sessionActions';
import {createSignInError} from '../../redux/actions/sessionErrors';
import {
  selectIsSignInAvailable,
  selectIsSigningIn,
} from '../../redux/reducers/sessionReducer';
import {selectIsOnline} from '../../redux/reducers/syncReducer';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Card from '../components/Card';
import Content from '../components/Content';
import Footer from '../components/Footer';
import StateView from '../components/StateView';
import TextField from '../components/TextField';
import PasswordField from './PasswordField';
import StaffFeatures from './StaffFeatures';

const OFFLINE_ERROR = createSignInError('unavailable');

/** The body and footer of the Account tab and the SignIn screen. */
const SignInForm = () => {
  const dispatch = useDispatch();
  const isAvailable = useSelector(selectIsSignInAvailable);
  const isSigningIn = useSelector(selectIsSigningIn);
  const isOnline = useSelector(selectIsOnline);
  const passwordInputRef = useRef(null);
  const [credentials, setCredentials] = useState({email: '', password: ''});
  const [lastError, setLastError] = useState(null);

  useEffect(() => setLastError(null), [isOnline]);

  if (!isAvailable) {
    return (
      <Content>
        <StateView
          icon="account-off-outline"
          title="Sign-in is not set up"
          message="This copy of Polelux is not linked to an operator’s accounts. Scanning, live control and settings work without one."
        />
      </Content>
    );
  }

  const error = isOnline ? lastError : OFFLINE_ERROR;
  const getFieldProps = (field) => ({
    value: credentials[field],
    error: error?.field === field ? error.message : null,
    autoCapitalize: 'none',
    autoCorrect: false,
    onChangeText: (text) => {
      setCredentials((previous) => ({...previous, [field]: text}));
      setLastError(null);
    },
  });

  const handleSubmit = async () => {
    if (!isSigningIn) {
      setLastError(null);
      setLastError((await dispatch(signIn(credentials))).error);
    }
  };

  return (
    <>
      <Content>
        <Card>
          <TextField
            {...getFieldProps('email')}
            label="E-mail"
            placeholder="name@operator.example"
            inputMode="email"
            autoComplete="username"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordInputRef.current.focus()}
          />
          <PasswordField
            {...getFieldProps('password')}
            ref={passwordInputRef}
            returnKeyType="go"
            onSubmitEditing={handleSubmit}
          />
        </Card>
        <StaffFeatures />
      </Content>
      <Footer>
        {error?.field === null &&
          (error.code === OFFLINE_ERROR.code ? (
            <Banner icon="wifi-off" title={error.message} />
          ) : (
            <Banner tone="error" message={error.message} />
          ))}
        <Button
          title="Sign in"
          icon="login"
          isBusy={isSigningIn}
          onPress={handleSubmit}
        />
      </Footer>
    </>
  );
};

export default SignInForm;
