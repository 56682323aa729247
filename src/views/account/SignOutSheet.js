import {useDispatch, useSelector} from 'react-redux';

import {formatChangeCount} from '../../lighting/valueText';
import {signOut} from '../../redux/actions/sessionActions';
import {selectPendingCount} from '../../redux/reducers/syncReducer';
import Banner from '../components/Banner';
import ConfirmSheet from '../components/ConfirmSheet';

const SignOutSheet = ({onClose}) => {
  const dispatch = useDispatch();
  const pendingCount = useSelector(selectPendingCount);
  return (
    <ConfirmSheet
      title="Sign out?"
      message="Your devices stay on this phone. You need internet to sign in again."
      confirmTitle="Sign out"
      isDestructive
      onConfirm={() => dispatch(signOut())}
      onCancel={onClose}
    >
      {pendingCount > 0 && (
        <Banner
          icon="cloud-upload-outline"
          title={`${formatChangeCount(pendingCount)} not synced`}
          message="Kept on this phone, and sent when you sign in here again."
        />
      )}
    </ConfirmSheet>
  );
};

export default SignOutSheet;
