import { text } from '../../i18n';
import { Button, Sheet, SheetHeading } from '../ui';

/** Closes with true when confirmed. `children` go between the message and the buttons. */
export function ConfirmationSheet({
  confirmLabel,
  cancelLabel = text.common.cancel,
  isBusy = false,
  onClose,
  onConfirm = () => onClose(true),
  children,
  ...headingProps
}) {
  const cancel = () => onClose(false);
  return (
    <Sheet onDismiss={isBusy ? undefined : cancel}>
      <SheetHeading {...headingProps} />
      {children}
      <Button
        title={confirmLabel}
        variant={headingProps.tone === 'danger' ? 'danger' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button title={cancelLabel} variant="secondary" disabled={isBusy} onPress={cancel} />
    </Sheet>
  );
}

export function ErrorSheet({ title, message, onClose }) {
  const close = () => onClose();
  return (
    <Sheet onDismiss={close}>
      <SheetHeading icon="alert-circle-outline" tone="danger" title={title} message={message} />
      <Button title={text.common.ok} variant="secondary" onPress={close} />
    </Sheet>
  );
}
