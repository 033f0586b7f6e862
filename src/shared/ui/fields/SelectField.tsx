import { useState } from 'react'
import { OptionSheet, type OptionSheetProps } from '../overlays/OptionSheet'
import { PickerField } from './PickerField'

type SelectFieldProps<Value> = Omit<OptionSheetProps<Value>, 'onClose'>

export const SelectField = <Value extends string>(props: SelectFieldProps<Value>) => {
  const [open, setOpen] = useState(false)
  return (
    <>
      <PickerField
        label={props.title}
        value={props.labelOf(props.value)}
        onPress={() => setOpen(true)}
      />
      {open && <OptionSheet {...props} onClose={() => setOpen(false)} />}
    </>
  )
}
