import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';

import ConfirmSheet from './ConfirmSheet';

/** While `isActive`, asks before the screen is closed by any means. */
const LeaveWarning = ({
  isActive,
  title = 'Discard your changes?',
  message = 'They have not been saved.',
  confirmTitle = 'Discard',
  cancelTitle = 'Keep editing',
  onLeave,
}) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isActive, ({data}) => setBlockedAction(data.action));

  const handleConfirm = () => {
    setBlockedAction(null);
    onLeave?.();
    navigation.dispatch(blockedAction);
  };

  return (
    blockedAction && (
      <ConfirmSheet
        title={title}
        message={message}
        confirmTitle={confirmTitle}
        cancelTitle={cancelTitle}
        isDestructive
        onConfirm={handleConfirm}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
};

export default LeaveWarning;
