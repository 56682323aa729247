import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {requestSync, syncNow} from '../../redux/actions/syncActions';
import {selectProfiles} from '../../redux/reducers/profileReducer';
import RowList from '../components/RowList';
import {useNow} from '../components/useNow';
import EmptyProfileList from './EmptyProfileList';
import ProfileRow from './ProfileRow';

const groupByOwner = (profiles) =>
  [
    {
      key: 'own',
      title: 'Your profiles',
      data: profiles.filter(({isOwn}) => isOwn),
    },
    {
      key: 'shared',
      title: 'From colleagues',
      data: profiles.filter(({isOwn}) => !isOwn),
    },
  ].filter(({data}) => data.length > 0);

/** The account's profiles. It syncs whenever its screen gains focus. */
const ProfileList = ({onSelect}) => {
  const dispatch = useDispatch();
  const now = useNow();
  const profiles = useSelector(selectProfiles);
  const [isRefreshing, setIsRefreshing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      dispatch(requestSync());
    }, [dispatch]),
  );

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await dispatch(syncNow());
    setIsRefreshing(false);
  };

  return (
    <RowList
      sections={groupByOwner(profiles)}
      renderRow={(profile) => (
        <ProfileRow
          profile={profile}
          now={now}
          onPress={() => onSelect(profile.id)}
        />
      )}
      ListEmptyComponent={EmptyProfileList}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
    />
  );
};

export default ProfileList;
