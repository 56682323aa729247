import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';

import {cancelConnection} from '../../redux/actions/connectionActions';

/** Calls the memoised `connect`, and cancels its attempt if the screen closes. */
export const useConnectOnMount = (connect) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  useEffect(() => {
    connect();
    return navigation.addListener('beforeRemove', () =>
      dispatch(cancelConnection()),
    );
  }, [connect, dispatch, navigation]);
};
