import {useSelector} from 'react-redux';

import {selectSession} from '../../redux/reducers/sessionReducer';
import Header from '../components/Header';
import Screen from '../components/Screen';
import AccountDetails from './AccountDetails';
import SignInForm from './SignInForm';

const AccountScreen = () => {
  const session = useSelector(selectSession);
  return (
    <Screen>
      <Header title="Account" leading="none" />
      {session === null ? <SignInForm /> : <AccountDetails session={session} />}
    </Screen>
  );
};

export default AccountScreen;
