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
  const dismissAlert = () => dispatch(storageAlertDismissed());
  return (
    alert && (
      <Sheet title={alert.title} message={alert.message} onClose={dismissAlert}>
        <Button title="OK" onPress={dismissAlert} />
      </Sheet>
    )
  );
};

export default StorageAlert;
