import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Asks before a consequential action. It stays open after `onConfirm`, to show `loading` and then `error`. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  loading = false,
  disabled = false,
  error,
  onConfirm,
  onClose,
  ...sheetProps
}) {
  return (
    <Sheet
      {...sheetProps}
      onClose={onClose}
      footer={
        <>
          {error ? <Banner tone="danger" icon="alert-circle" title={error} /> : null}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            loading={loading}
            disabled={disabled}
            onPress={() => onConfirm()}
          />
          <Button label={cancelLabel} variant="secondary" onPress={() => onClose()} />
        </>
      }
    />
  );
}
