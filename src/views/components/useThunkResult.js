import {useEffect, useReducer, useState} from 'react';
import {useDispatch} from 'react-redux';

const LOADING = {phase: 'loading', result: null};

/**
 * Dispatches a memoised `thunk` and returns `{phase, result, retry}`. `phase`
 * is 'loading', 'ready' or 'failed'. A change of `revision` loads again.
 */
export const useThunkResult = (thunk, revision) => {
  const dispatch = useDispatch();
  const [state, setState] = useState(LOADING);
  const [attempt, retry] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    let isCurrent = true;
    setState(LOADING);
    dispatch(thunk).then(
      (result) => isCurrent && setState({phase: 'ready', result}),
      () => isCurrent && setState({phase: 'failed', result: null}),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, thunk, revision, attempt]);

  return {...state, retry};
};
