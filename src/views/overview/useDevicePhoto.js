import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {loadPhotoUri} from '../../redux/actions/photoActions';
import {selectIsPhotoOnAnotherPhone} from '../../redux/reducers/installationReducer';

/** Returns `{uri, isLoading, isOnAnotherPhone}`. `uri` is null without a photo. */
export const useDevicePhoto = ({id, photoUri, pendingPhoto}) => {
  const dispatch = useDispatch();
  const isOnlyInSharedRecord = useSelector((state) =>
    selectIsPhotoOnAnotherPhone(state, id),
  );
  // Undefined until the first read.
  const [uri, setUri] = useState(undefined);

  useEffect(() => {
    let isCurrent = true;
    dispatch(loadPhotoUri(id)).then((newUri) => isCurrent && setUri(newUri));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, id, photoUri, pendingPhoto]);

  // A backup restores the device record without its photo file.
  const isFileMissing = photoUri !== null && !pendingPhoto;
  return {
    uri: uri ?? null,
    isLoading: uri === undefined,
    isOnAnotherPhone: uri === null && (isOnlyInSharedRecord || isFileMissing),
  };
};
