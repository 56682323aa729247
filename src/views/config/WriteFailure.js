import {useSelector} from 'react-redux';

import {isLinkErrorCode} from '../../controller/controllerError';
import {describeError} from '../../redux/errorText';
import {selectIsWriting} from '../../redux/reducers/connectionReducer';
import {selectIsDraftUnconfirmed} from '../../redux/reducers/draftSelectors';
import {selectWriteErrorCode} from '../../redux/reducers/writeFailureReducer';
import Banner from '../components/Banner';

const describeFailure = (errorCode) =>
  [
    `${describeError(errorCode).title}.`,
    isLinkErrorCode(errorCode) &&
      'The controller may hold the old or the new settings.',
    'Your edits are kept.',
  ]
    .filter(Boolean)
    .join(' ');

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
        message={describeFailure(errorCode)}
      />
    )
  );
};

export default WriteFailure;
