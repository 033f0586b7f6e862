import { useAction } from '@/shared/lib'
import { ErrorText } from '../basics/Announced'
import { Dialog, type DialogProps } from './Dialog'

interface ConfirmDialogProps extends Omit<DialogProps, 'onConfirm' | 'children'> {
  onConfirm: () => Promise<unknown>
}

/** Asks before something that can't be undone, and stays open if it fails. */
export const ConfirmDialog = ({ onConfirm, ...props }: ConfirmDialogProps) => {
  const { run, error } = useAction()
  return (
    <Dialog destructive {...props} onConfirm={() => run(() => onConfirm().then(props.onClose))}>
      <ErrorText>{error}</ErrorText>
    </Dialog>
  )
}
