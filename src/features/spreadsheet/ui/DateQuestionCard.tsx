import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { formatPrintedExpiry } from '@/entities/medicine'
import { AppText, Card, Column, OptionList } from '@/shared/ui'
import type { SheetPlan } from '../model/useSheetPlan'

export const DateQuestionCard = ({
  plan: { dateQuestion, dateOrder, setDateOrder },
}: {
  plan: SheetPlan
}) => {
  if (!dateQuestion) {
    return null
  }
  const title = `Which date is ${dateQuestion.cell}?`
  const meanings = new Map(
    dateQuestion.readings.map(reading => [reading.order, formatPrintedExpiry(reading)]),
  )
  return (
    <Card>
      <Column>
        <AppText variant='strong'>{title}</AppText>
        <AppText variant='small' color='secondary'>
          The other dates in this file are read the same way.
        </AppText>
      </Column>
      <OptionList
        title={title}
        options={[...meanings.keys()]}
        value={dateOrder}
        labelOf={order => meanings.get(order) ?? ''}
        iconOf={() => CalendarDays}
        onChange={setDateOrder}
      />
    </Card>
  )
}
