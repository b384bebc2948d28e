import type {ReactElement, ReactNode} from 'react';
import {Button} from './Button';
import {type Message, Notice} from './Notice';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface ConfirmSheetProps {
  title: string;
  /** Names what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** Called when the sheet is dismissed without a choice. Defaults to `onCancel`. */
  onClose?: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** `children` says why. */
  isConfirmDisabled?: boolean;
  error?: Message | null;
  /** Further choices, above the confirm button. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  onClose = onCancel,
  isDestructive = true,
  isBusy,
  isConfirmDisabled,
  error,
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      {error && <Notice {...error} />}
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="link" onPress={onCancel} />
    </Sheet>
  );
}
