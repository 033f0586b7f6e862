import { useState } from 'react'
import type { TextInputProps } from 'react-native'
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

  const handleSubmit = () => run(() => onSubmit(parseOrRefuse(schema, text)).then(dialog.onClose))

  return (
    <Dialog {...dialog} onConfirm={handleSubmit}>
      <TextField
        {...keyboard}
        autoFocus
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
