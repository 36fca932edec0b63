import {Button} from 'common/Button/Button';
import strings from 'localization/strings';
import {Dialog} from './Dialog';

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = strings.common.cancel,
  isDestructive = false,
  onConfirm,
  onCancel,
  ...dialogProps
}) {
  return (
    <Dialog
      actions={
        <>
          <Button label={cancelLabel} onPress={onCancel} />
          <Button
            label={confirmLabel}
            onPress={onConfirm}
            variant={isDestructive ? 'danger' : 'accent'}
          />
        </>
      }
      onDismiss={onCancel}
      {...dialogProps}
    />
  );
}
