import {useMemo} from 'react';

import {loadHistoryEntry} from '../../redux/actions/historyBrowseActions';
import Content from '../components/Content';
import Header from '../components/Header';
import PendingContent from '../components/PendingContent';
import Screen from '../components/Screen';
import StateView from '../components/StateView';
import {useThunkResult} from '../components/useThunkResult';
import EntryDetails from './EntryDetails';
import RestoreFooter from './RestoreFooter';

const HistoryEntryScreen = ({route}) => {
  const {entryId} = route.params;
  const thunk = useMemo(() => loadHistoryEntry(entryId), [entryId]);
  const {phase, result: entry, retry} = useThunkResult(thunk);

  return (
    <Screen>
      <Header title="History entry" subtitle={entry?.deviceName} />
      {phase === 'ready' ? (
        <Content>
          {entry === null ? (
            <StateView
              icon="history"
              title="Entry not found"
              message="It is no longer in this phone’s history."
            />
          ) : (
            <EntryDetails entry={entry} />
          )}
        </Content>
      ) : (
        <PendingContent phase={phase} subject="the entry" onRetry={retry} />
      )}
      {(entry?.before || entry?.after) && <RestoreFooter entry={entry} />}
    </Screen>
  );
};

export default HistoryEntryScreen;
