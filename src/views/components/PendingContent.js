import Button from './Button';
import Content from './Content';
import Footer from './Footer';
import StateView from './StateView';

/** A screen's body while its stored records are in `phase` 'loading' or 'failed'. */
const PendingContent = ({phase, subject, onRetry}) =>
  phase === 'loading' ? (
    <Content>
      <StateView isLoading message={`Loading ${subject}…`} />
    </Content>
  ) : (
    <>
      <Content>
        <StateView
          icon="database-alert-outline"
          tone="error"
          title={`Could not read ${subject}`}
          message="The phone’s storage did not answer. Nothing was changed."
        />
      </Content>
      <Footer>
        <Button title="Try again" icon="refresh" onPress={onRetry} />
      </Footer>
    </>
  );

export default PendingContent;
