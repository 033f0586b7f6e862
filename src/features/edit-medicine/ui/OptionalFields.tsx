import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { Button, Column, Section, TextField } from '@/shared/ui'
import type { EntryForm } from '../model/useEntryForm'
import { DateField } from './DateField'

/** Folded away until asked for or filled in, so that the form stays short. */
export const OptionalFields = ({ form: { values, textField } }: { form: EntryForm }) => {
  const [unfolded, setUnfolded] = useState(false)
  if (!unfolded && values.openedDate + values.daysAfterOpening + values.lowMark !== '') {
    setUnfolded(true)
  }

  if (!unfolded) {
    return (
      <Button
        label='Opened date and low mark'
        variant='plain'
        icon={Plus}
        onPress={() => setUnfolded(true)}
      />
    )
  }
  return (
    <>
      <Section title='Opened pack'>
        <Column gap='md'>
          <DateField label='Opened date' {...textField('openedDate')} />
          <TextField
            label='Days after opening'
            inputMode='numeric'
            hint='How long it keeps once opened. Copy the number from the pack.'
            {...textField('daysAfterOpening')}
          />
        </Column>
      </Section>
      <Section title='Rebuying'>
        <TextField
          label='Low mark'
          inputMode='decimal'
          returnKeyType='done'
          hint={`It goes on the list to rebuy at this many ${values.unit} or fewer.`}
          {...textField('lowMark')}
        />
      </Section>
    </>
  )
}
