import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {loadReport} from '../../redux/actions/exportReportActions';
import {selectUserId} from '../../redux/reducers/sessionReducer';
import Content from '../components/Content';
import Header from '../components/Header';
import PendingContent from '../components/PendingContent';
import Screen from '../components/Screen';
import StateView from '../components/StateView';
import {useThunkResult} from '../components/useThunkResult';
import ExportForm from './ExportForm';

const ExportScreen = ({route}) => {
  const {batchId, day} = route.params ?? {};
  const thunk = useMemo(() => loadReport({batchId, day}), [batchId, day]);
  // A batch belongs to an account, so its report must not outlast the session.
  const userId = useSelector(selectUserId);
  const {phase, result: report, retry} = useThunkResult(thunk, userId);

  return (
    <Screen>
      <Header title="Export" subtitle={report?.title} />
      {phase !== 'ready' && (
        <PendingContent phase={phase} subject="the records" onRetry={retry} />
      )}
      {report?.luminaires.length === 0 && (
        <Content>
          <StateView
            icon="export-variant"
            title="Nothing to export"
            message="Commission a luminaire first. The demo controller is never exported."
          />
        </Content>
      )}
      {report?.luminaires.length > 0 && <ExportForm report={report} />}
    </Screen>
  );
};

export default ExportScreen;
