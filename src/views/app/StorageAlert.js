import {useDispatch, useSelector} from 'react-redux';

import {
  selectStorageAlert,
  storageAlertDismissed,
} from '../../redux/reducers/storageAlertReducer';
import Button from '../components/Button';
import Sheet from '../components/Sheet';

const StorageAlert = () => {
  const dispatch = useDispatch();
  const alert = useSelector(selectStorageAlert);
  const dismiss = () => dispatch(storageAlertDismissed());
  return (
    alert && (
      <Sheet title={alert.title} message={alert.message} onClose={dismiss}>
        <Button title="OK" onPress={dismiss} />
      </Sheet>
    )
  );
};

export default StorageAlert;
