import PackageOpen from 'lucide-react-native/icons/package-open'
import { useState } from 'react'
import { reviseMedicines, useCabinet, useKeeper } from '@/entities/cabinet'
import {
  draftSchema,
  effectiveExpiry,
  type Medicine,
  openedLastDay,
  printedLastDay,
} from '@/entities/medicine'
import { countOf, formatDay } from '@/shared/lib'
import { AppText, Button, Fact, PromptDialog, toastFailure } from '@/shared/ui'

const whichDateApplies = (medicine: Medicine): string | null => {
  const lastDay = openedLastDay(medicine)
  if (lastDay === null) {
    return null
  }
  return effectiveExpiry(medicine) === printedLastDay(medicine)
    ? 'The printed date applies: it comes first.'
    : `The date after opening applies: good through ${formatDay(lastDay)}.`
}

export const OpenedPack = ({ medicine }: { medicine: Medicine }) => {
  const { id, openedDate, daysAfterOpening } = medicine
  const { apply } = useKeeper()
  const today = useCabinet(state => state.today)
  const [askingDays, setAskingDays] = useState(false)
  const verdict = whichDateApplies(medicine)

  const revise = (revision: Partial<Medicine>) => apply(reviseMedicines([id], () => revision))
  const handleOpened = () =>
    daysAfterOpening === null
      ? setAskingDays(true)
      : revise({ openedDate: today }).catch(toastFailure)

  return (
    <>
      {openedDate !== null && <Fact label='Opened' value={formatDay(openedDate)} />}
      {daysAfterOpening !== null && (
        <Fact label='Keeps after opening' value={countOf(daysAfterOpening, 'day')} />
      )}
      {verdict !== null && <AppText variant='label'>{verdict}</AppText>}
      {openedDate === null && (
        <Button label='Opened today' variant='outlined' icon={PackageOpen} onPress={handleOpened} />
      )}
      {openedDate !== null && daysAfterOpening === null && (
        <Button
          label='Add days after opening'
          variant='outlined'
          onPress={() => setAskingDays(true)}
        />
      )}
      {askingDays && (
        <PromptDialog
          title='How long does it keep once opened?'
          message='If the pack gives a number of days, copy it here. If not, leave this empty.'
          label='Days after opening'
          keyboard={{ inputMode: 'numeric' }}
          schema={draftSchema.entries.daysAfterOpening}
          onSubmit={days => revise({ openedDate: openedDate ?? today, daysAfterOpening: days })}
          onClose={() => setAskingDays(false)}
        />
      )}
    </>
  )
}
