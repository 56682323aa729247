import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {loadHistoryPage} from '../../redux/actions/historyBrowseActions';

/**
 * Extends `firstPage` on request. Returns `{entries, phase, loadOlder}`; `phase`
 * is 'idle', 'loading', 'failed', or 'complete' if no entry is older.
 */
export const useOlderEntries = (deviceId, firstPage) => {
  const dispatch = useDispatch();
  const [{entries, nextCursor}, setList] = useState(firstPage);
  const [phase, setPhase] = useState('idle');

  const loadOlder = async () => {
    setPhase('loading');
    try {
      const page = await dispatch(
        loadHistoryPage({deviceId, cursor: nextCursor}),
      );
      setList({...page, entries: [...entries, ...page.entries]});
      setPhase('idle');
    } catch {
      setPhase('failed');
    }
  };

  return {entries, phase: nextCursor === null ? 'complete' : phase, loadOlder};
};
