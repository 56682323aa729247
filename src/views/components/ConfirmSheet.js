import Button from './Button';
import ButtonRow from './ButtonRow';
import Sheet from './Sheet';

const ConfirmSheet = ({
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}) => (
  <Sheet title={title} message={message} onClose={onCancel}>
    {children}
    <ButtonRow>
      <Button title={cancelTitle} variant="secondary" onPress={onCancel} />
      <Button
        title={confirmTitle}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={onConfirm}
      />
    </ButtonRow>
  </Sheet>
);

export default ConfirmSheet;
