import {useNavigation, useRoute} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';

import {getReplacementError} from '../../redux/actions/replacementActions';
import {selectDeviceById} from '../../redux/reducers/deviceReducer';
import {showNotice} from '../../redux/reducers/noticeReducer';

/**
 * For a route with the params `{oldDeviceId, source}`. Returns a function that
 * takes the new label's `{serial, key}` and opens the review, or refuses it.
 */
export const useOpenReview = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {params} = useRoute();
  const oldDevice = useSelector((state) =>
    selectDeviceById(state, params.oldDeviceId),
  );
  return ({serial, key}) => {
    const description = getReplacementError(oldDevice, serial);
    if (description === null) {
      navigation.navigate('ReplacementReview', {
        ...params,
        serial,
        labelKey: key,
      });
    } else {
      dispatch(
        showNotice({tone: 'warning', title: 'Not a replacement', description}),
      );
    }
  };
};
