import { format } from 'date-fns/format'
import range from 'lodash-es/range'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState } from 'react'
import { CORNER } from '@/shared/config'
import { type CalendarDay, formatMonth, toCalendarDay, toDate } from '@/shared/lib'
import { createStyleHook } from '@/shared/theme'
import { Announced, AppText, IconButton, Row, Touchable } from '@/shared/ui'

interface MonthGridProps {
  /** A day in the year to show first. */
  around: CalendarDay
  /** The first day of the chosen month. */
  value: CalendarDay | null
  onChange: (firstDay: CalendarDay) => void
}

export const MonthGrid = ({ around, value, onChange }: MonthGridProps) => {
  const styles = useStyles()
  const [year, setYear] = useState(toDate(around).getFullYear())
  const firstDays = range(12).map(month => toCalendarDay(new Date(year, month)))
  return (
    <>
      <Row spread>
        <IconButton label='Previous year' icon={ChevronLeft} onPress={() => setYear(year - 1)} />
        <Announced variant='heading'>{String(year)}</Announced>
        <IconButton label='Next year' icon={ChevronRight} onPress={() => setYear(year + 1)} />
      </Row>
      <Row wrap role='radiogroup' aria-label='Months'>
        {firstDays.map(day => (
          <Touchable
            key={day}
            role='radio'
            aria-label={formatMonth(day)}
            aria-checked={day === value}
            style={[styles.month, day === value && styles.chosen]}
            onPress={() => onChange(day)}
          >
            <AppText
              variant={day === value ? 'strong' : 'body'}
              color={day === value ? 'onPrimary' : 'text'}
            >
              {format(toDate(day), 'MMM')}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </>
  )
}

const useStyles = createStyleHook(palette => ({
  month: {
    flexBasis: '22%',
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: CORNER.field,
    backgroundColor: palette.secondaryTint,
  },
  chosen: { backgroundColor: palette.primary },
}))
