import {useSelector} from 'react-redux';

import {describeError} from '../../redux/errorText';
import {selectIsWriting} from '../../redux/reducers/connectionReducer';
import {selectIsDraftUnconfirmed} from '../../redux/reducers/draftSelectors';
import {selectWriteErrorCode} from '../../redux/reducers/writeFailureReducer';
import Banner from '../components/Banner';

/** A failed or unconfirmed write. Stays until the edits are written or discarded. */
const WriteFailure = ({deviceId}) => {
  const errorCode = useSelector((state) =>
    selectWriteErrorCode(state, deviceId),
  );
  const isUnconfirmed = useSelector(
    (state) =>
      selectIsDraftUnconfirmed(state, deviceId) && !selectIsWriting(state),
  );
  if (isUnconfirmed) {
    return (
      <Banner message="The last write was not confirmed. Write again to confirm it." />
    );
  }
  return (
    errorCode !== null && (
      <Banner
        tone="error"
        title="Not saved to device"
        message={`${describeError(errorCode).title}. Your edits are kept.`}
      />
    )
  );
};

export default WriteFailure;
