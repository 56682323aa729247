import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {spacing} from '../../assets/metrics';
import {selectBatchById} from '../../redux/reducers/batchReducer';
import Button from '../components/Button';
import Content from '../components/Content';
import FactRow from '../components/FactRow';
import Footer from '../components/Footer';
import Header from '../components/Header';
import RowGroup from '../components/RowGroup';
import RowList from '../components/RowList';
import Screen from '../components/Screen';
import StateView from '../components/StateView';
import {formatDateTime} from '../components/timeText';
import PoleRow from './PoleRow';
import {getBatchTitle, summarizePoles} from './batchText';

const FinishedBatchScreen = ({navigation, route}) => {
  const {batchId} = route.params;
  const batch = useSelector((state) => selectBatchById(state, batchId));
  // The session ended while this screen was open.
  if (batch === null) {
    return (
      <Screen>
        <Header title="Finished batch" />
        <Content>
          <StateView
            icon="lock-outline"
            title="This batch is closed"
            message="Sign in with the account that made it, then open it from “Commission a street”."
          />
        </Content>
      </Screen>
    );
  }
  const {poles} = batch;
  return (
    <Screen>
      <Header title={getBatchTitle(batch)} subtitle="Finished batch" />
      <RowList
        ListHeaderComponent={
          <View style={styles.facts}>
            <RowGroup>
              <FactRow label="Profile" value={batch.profileName} />
              <FactRow
                label="Started"
                value={formatDateTime(batch.startedAt)}
              />
              <FactRow
                label="Finished"
                value={formatDateTime(batch.finishedAt)}
              />
            </RowGroup>
          </View>
        }
        sections={[{key: 'poles', title: summarizePoles(poles), data: poles}]}
        renderRow={(pole) => <PoleRow pole={pole} />}
      />
      <Footer>
        <Button
          title="Share report"
          icon="export-variant"
          onPress={() => navigation.navigate('Export', {batchId})}
        />
      </Footer>
    </Screen>
  );
};

const styles = StyleSheet.create({
  facts: {paddingTop: spacing.lg},
});

export default FinishedBatchScreen;
