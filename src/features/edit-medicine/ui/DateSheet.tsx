import { useState } from 'react'
import { useCabinet } from '@/entities/cabinet'
import type { PrintedExpiry } from '@/entities/medicine'
import { formatDay, toCalendarDay, toDate } from '@/shared/lib'
import { useServices } from '@/shared/services'
import { Button, Chip, Row, Sheet } from '@/shared/ui'
import { MonthGrid } from './MonthGrid'

interface DateSheetProps {
  title: string
  value: PrintedExpiry | undefined
  allowMonth: boolean
  onChoose: (value: PrintedExpiry) => void
  onClose: () => void
}

/** Months come first: most packs print no day, and the system's picker has no mode for that. */
export const DateSheet = ({ title, value, allowMonth, onChoose, onClose }: DateSheetProps) => {
  const { DatePicker } = useServices()
  const today = useCabinet(state => state.today)
  const [monthOnly, setMonthOnly] = useState(allowMonth && (value?.expiryMonthOnly ?? true))
  const [day, setDay] = useState(value?.expiryDate ?? today)

  const handleChoose = (expiryDate: PrintedExpiry['expiryDate']) => {
    onClose()
    onChoose({ expiryDate, expiryMonthOnly: monthOnly })
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {allowMonth && (
        <Row wrap role='radiogroup' aria-label='Precision'>
          <Chip role='radio' label='Month' checked={monthOnly} onPress={() => setMonthOnly(true)} />
          <Chip
            role='radio'
            label='Exact day'
            checked={!monthOnly}
            onPress={() => setMonthOnly(false)}
          />
        </Row>
      )}
      {monthOnly ? (
        <MonthGrid
          around={day}
          value={value?.expiryMonthOnly ? value.expiryDate : null}
          onChange={handleChoose}
        />
      ) : (
        <>
          <DatePicker
            label='Day'
            mode='date'
            value={toDate(day)}
            onChange={date => setDay(toCalendarDay(date))}
          />
          <Button label={`Use ${formatDay(day)}`} onPress={() => handleChoose(day)} />
        </>
      )}
      {value && <Button label='Clear date' variant='plain' onPress={() => handleChoose(null)} />}
    </Sheet>
  )
}
