import {useNavigation} from '@react-navigation/native';

import {describePoleError, isKeyError} from '../../redux/poleErrorText';
import Content from '../components/Content';
import StateView from '../components/StateView';
import RetryFooter from '../device/RetryFooter';
import {useRecoveryAction} from '../device/useRecoveryAction';

/** The body and footer after a failed connection or write. */
const ReplacementFailure = ({errorCode, isWriteFailure, onRetry}) => {
  const navigation = useNavigation();
  const generalAction = useRecoveryAction(errorCode);
  const recoveryAction = isKeyError(errorCode)
    ? {title: 'Back to the label', onPress: navigation.goBack}
    : generalAction;
  const {title, advice} = describePoleError(errorCode);
  return (
    <>
      <Content>
        <StateView
          icon="alert-outline"
          tone={isWriteFailure ? 'error' : 'warning'}
          title={isWriteFailure ? 'Not saved to device' : title}
          message={isWriteFailure ? `${title}. ${advice}` : advice}
        />
      </Content>
      <RetryFooter recoveryAction={recoveryAction} onRetry={onRetry} />
    </>
  );
};

export default ReplacementFailure;
