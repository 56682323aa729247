import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/metrics';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import RowList from '../components/RowList';
import BatchStatus from './BatchStatus';
import PoleRow from './PoleRow';
import {summarizePoles} from './batchText';

/** The running batch's status, its manual controls and its poles, newest first. */
const PoleList = ({batch, activity, onOpenPole, onChangeNumber}) => {
  const navigation = useNavigation();
  const listRef = useRef(null);
  const isBusy = activity !== null;
  const {poles, streetName} = batch;
  const sections = [
    {key: 'poles', title: summarizePoles(poles), data: [...poles].reverse()},
  ];

  // The status is part of the list, so that large text can scroll.
  useEffect(() => {
    listRef.current.getScrollResponder()?.scrollTo({y: 0, animated: false});
  }, [isBusy]);

  return (
    <RowList
      ref={listRef}
      ListHeaderComponent={
        <View style={styles.header}>
          <BatchStatus activity={activity} hasPoles={poles.length > 0} />
          <ButtonRow>
            <Button
              title="Type code"
              variant="secondary"
              isDisabled={isBusy}
              onPress={() => navigation.navigate('BatchCode')}
            />
            {streetName !== null && (
              <Button
                title="Next number"
                variant="secondary"
                isDisabled={isBusy}
                onPress={onChangeNumber}
              />
            )}
          </ButtonRow>
        </View>
      }
      sections={poles.length > 0 ? sections : []}
      renderRow={(pole) => <PoleRow pole={pole} onOpen={onOpenPole} />}
    />
  );
};

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingTop: spacing.lg},
});

export default PoleList;
