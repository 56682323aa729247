import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../../assets/metrics';
import AppText from '../components/AppText';
import Badge from '../components/Badge';
import Button from '../components/Button';
import Card from '../components/Card';
import Content from '../components/Content';
import Footer from '../components/Footer';
import RoundIcon from '../components/RoundIcon';
import SignOutSheet from './SignOutSheet';
import SyncStatus from './SyncStatus';
import UnsyncedRecords from './UnsyncedRecords';

const AccountDetails = ({session}) => {
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <>
      <Content>
        <Card accessible style={styles.user}>
          <RoundIcon name="account-hard-hat" tone="warning" size={64} />
          <AppText variant="heading" style={styles.email}>
            {session.email}
          </AppText>
          <Badge tone="neutral" label={`Staff · ${session.operatorId}`} />
        </Card>
        <SyncStatus />
        <UnsyncedRecords />
      </Content>
      <Footer isPlain>
        <Button
          title="Sign out"
          icon="logout"
          variant="secondary"
          onPress={() => setIsSignOutOpen(true)}
        />
      </Footer>
      {isSignOutOpen && (
        <SignOutSheet onClose={() => setIsSignOutOpen(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  user: {alignItems: 'center', gap: spacing.sm},
  email: {maxWidth: '100%', textAlign: 'center'},
});

export default AccountDetails;
