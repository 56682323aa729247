import Button from '../components/Button';
import Footer from '../components/Footer';

/** The footer after a failed connection; see `useRecoveryAction`. */
const RetryFooter = ({recoveryAction, onRetry}) => (
  <Footer>
    {recoveryAction && <Button {...recoveryAction} />}
    <Button
      title="Try again"
      variant={recoveryAction ? 'secondary' : 'primary'}
      onPress={onRetry}
    />
  </Footer>
);

export default RetryFooter;
