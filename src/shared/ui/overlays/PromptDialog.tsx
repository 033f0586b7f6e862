import { useRef, useState } from 'react'
import { Platform, type TextInput, type TextInputProps } from 'react-native'
import type { GenericSchema } from 'valibot'
import { parseOrRefuse, useAction } from '@/shared/lib'
import { TextField } from '../fields/TextField'
import { Dialog, type DialogProps } from './Dialog'

interface PromptDialogProps<Value> extends Omit<DialogProps, 'onConfirm' | 'children'> {
  label: string
  initialText?: string
  keyboard?: Pick<TextInputProps, 'inputMode' | 'autoCapitalize' | 'autoCorrect'>
  schema: GenericSchema<string, Value>
  onSubmit: (value: Value) => Promise<unknown>
}

/** Asks for one value, and stays open until it is valid and stored. */
export const PromptDialog = <Value,>(props: PromptDialogProps<Value>) => {
  const { label, initialText = '', keyboard, schema, onSubmit, ...dialog } = props
  const [text, setText] = useState(initialText)
  const { run, error } = useAction()
  const input = useRef<TextInput>(null)

  // Android raises no keyboard for a dialog's field until just after the dialog has appeared.
  const focusesLate = Platform.OS === 'android'
  const handleShow = () => focusesLate && setTimeout(() => input.current?.focus(), 100)

  const handleSubmit = () => run(() => onSubmit(parseOrRefuse(schema, text)).then(dialog.onClose))

  return (
    <Dialog {...dialog} onShow={handleShow} onConfirm={handleSubmit}>
      <TextField
        {...keyboard}
        inputRef={input}
        autoFocus={!focusesLate}
        submitBehavior='submit'
        selectTextOnFocus
        returnKeyType='done'
        label={label}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
    </Dialog>
  )
}
