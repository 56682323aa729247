import {StyleSheet} from 'react-native';

import {spacing} from '../../assets/metrics';
import {listConfigChanges} from '../../lighting/configChanges';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import Card from '../components/Card';
import ChangeList from '../components/ChangeList';
import ConfigSummary from '../components/ConfigSummary';
import Hint from '../components/Hint';
import SectionTitle from '../components/SectionTitle';

/** The changes and the full config of a write. */
const WrittenSettings = ({entry: {before, after, errorCode}}) => {
  if (after === null) {
    return <Banner title="The settings of this entry are no longer stored" />;
  }
  const isSaved = errorCode === null;
  const changes = before === null ? [] : listConfigChanges(before, after);
  return (
    <>
      <SectionTitle>{isSaved ? 'Changes' : 'Attempted changes'}</SectionTitle>
      {changes.length > 0 ? (
        <ChangeList changes={changes} />
      ) : (
        <Card>
          <Hint>
            {before === null
              ? 'The earlier settings are not on record.'
              : 'None. The same settings were sent again.'}
          </Hint>
        </Card>
      )}
      <AppText role="heading" variant="heading" style={styles.heading}>
        {isSaved ? 'All settings written' : 'All settings sent'}
      </AppText>
      <ConfigSummary config={after} />
    </>
  );
};

const styles = StyleSheet.create({
  heading: {paddingTop: spacing.lg, paddingHorizontal: spacing.xs},
});

export default WrittenSettings;
