import {useNavigation} from '@react-navigation/native';

import Banner from './Banner';

/** Tells a guest why a staff action is disabled: "Sign in to <purpose>". */
const SignInPrompt = ({purpose}) => {
  const navigation = useNavigation();
  return (
    <Banner
      tone="neutral"
      icon="lock-outline"
      title={`Sign in to ${purpose}`}
      message="This needs a staff account from your operator."
      actions={[
        {title: 'Sign in', onPress: () => navigation.navigate('SignIn')},
      ]}
    />
  );
};

export default SignInPrompt;
