import { set } from 'date-fns/set'
import { useState } from 'react'
import * as v from 'valibot'
import { useCabinet, useKeeper } from '@/entities/cabinet'
import type { Medicine } from '@/entities/medicine'
import { morningOf, reminderLabelSchema } from '@/entities/reminder'
import { shiftDay, useAction } from '@/shared/lib'
import { useServices } from '@/shared/services'
import { Button, ErrorText, Fact, ScrollBody, TextField, useDiscardGuard } from '@/shared/ui'
import { addReminder } from '../model/addReminder'

interface ReminderFormProps {
  medicine: Medicine
  onSaved: () => void
}

const atTimeOf = (time: Date, day: Date) =>
  set(day, { hours: time.getHours(), minutes: time.getMinutes(), seconds: 0, milliseconds: 0 })

export const ReminderForm = ({ medicine, onSaved }: ReminderFormProps) => {
  const { DatePicker } = useServices()
  const { apply } = useKeeper()
  const today = useCabinet(state => state.today)
  const tomorrowMorning = morningOf(shiftDay(today, 1))
  const [fireAt, setFireAt] = useState(new Date(tomorrowMorning))
  const [text, setText] = useState('')
  const label = v.safeParse(reminderLabelSchema, text)
  const { run, error } = useAction()
  const guard = useDiscardGuard(text !== '' || fireAt.toISOString() !== tomorrowMorning)

  const handleSave = () =>
    run(async () => {
      if (label.success && !guard.isSaved()) {
        await apply(addReminder(medicine.id, fireAt, label.output))
        guard.markSaved()
        onSaved()
      }
    })

  return (
    <ScrollBody footer={<Button label='Save' onPress={handleSave} />}>
      <Fact label='Medicine' value={medicine.name} />
      <DatePicker
        label='Date'
        mode='date'
        value={fireAt}
        onChange={day => setFireAt(atTimeOf(fireAt, day))}
      />
      <DatePicker
        label='Time'
        mode='time'
        value={fireAt}
        onChange={time => setFireAt(atTimeOf(time, fireAt))}
      />
      <ErrorText>{error}</ErrorText>
      <TextField
        label='Label'
        hint='The notification shows these words, on a locked phone too.'
        returnKeyType='done'
        value={text}
        error={label.issues?.[0].message}
        onChangeText={setText}
      />
      {guard.discardPrompt}
    </ScrollBody>
  )
}
