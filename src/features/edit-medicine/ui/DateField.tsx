import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { useMemo, useState } from 'react'
import { distinctReadings, formatPrintedExpiry, readTypedDate } from '@/entities/medicine'
import { Chip, Column, IconButton, Row, TextField, type TextFieldProps } from '@/shared/ui'
import { DateSheet } from './DateSheet'

interface DateFieldProps extends TextFieldProps {
  allowMonth?: boolean
}

/** Takes a date as the pack prints it and echoes it in words, or offers its several readings. */
export const DateField = ({ allowMonth = false, ...field }: DateFieldProps) => {
  const { label, value, onChangeText } = field
  const [picking, setPicking] = useState(false)
  const readings = useMemo(() => distinctReadings(readTypedDate(value).readings), [value])
  const meanings = readings.map(formatPrintedExpiry)
  const isAmbiguous = readings.length > 1
  const echo = meanings[0] === value ? undefined : meanings[0]

  return (
    <Column>
      <TextField
        {...field}
        autoCorrect={false}
        keyboardType='numbers-and-punctuation'
        hint={isAmbiguous ? 'Which date is it?' : echo}
        trailing={
          <IconButton
            label={`Pick ${label.toLowerCase()}`}
            icon={CalendarDays}
            color='primary'
            onPress={() => setPicking(true)}
          />
        }
      />
      {isAmbiguous && (
        <Row wrap gap='xs'>
          {meanings.map(meaning => (
            <Chip key={meaning} label={meaning} onPress={() => onChangeText(meaning)} />
          ))}
        </Row>
      )}
      {picking && (
        <DateSheet
          title={label}
          value={isAmbiguous ? undefined : readings[0]}
          allowMonth={allowMonth}
          onChoose={date => onChangeText(formatPrintedExpiry(date))}
          onClose={() => setPicking(false)}
        />
      )}
    </Column>
  )
}
