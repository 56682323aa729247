import {useDispatch} from 'react-redux';

import {openAppSettings} from '../../redux/actions/permissionActions';
import {retryPole} from '../../redux/actions/poleScanActions';
import {describePoleError, isKeyError} from '../../redux/poleErrorText';
import Banner from '../components/Banner';
import {useRecoveryAction} from '../device/useRecoveryAction';

const POSITION_ERROR_CODES = ['positionMissing', 'positionDenied'];

const PoleFailureBanner = ({pole}) => {
  const {id, name, errorCode} = pole;
  const dispatch = useDispatch();
  const recoveryAction = useRecoveryAction(errorCode);
  const {title, advice} = describePoleError(errorCode);
  const shouldLocate = POSITION_ERROR_CODES.includes(errorCode);
  const actions = [
    recoveryAction,
    errorCode === 'positionDenied' && {
      title: 'Open Settings',
      onPress: () => dispatch(openAppSettings()),
    },
    {
      title: shouldLocate ? 'Retry at this pole' : 'Retry',
      onPress: () => dispatch(retryPole(id, {shouldLocate})),
    },
  ];
  return (
    <Banner
      tone="error"
      title={`${name} not saved`}
      message={`${title}. ${advice}`}
      // The camera above is the fix for a wrong key.
      actions={isKeyError(errorCode) ? [] : actions.filter(Boolean)}
    />
  );
};

export default PoleFailureBanner;
