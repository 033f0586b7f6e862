import { format } from 'date-fns/format'
import { isValid } from 'date-fns/isValid'
import { parse } from 'date-fns/parse'
import { View } from 'react-native'
import type { DatePickerProps } from '@/shared/services'
import { AppText, useFieldStyles } from '@/shared/ui'

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' }
const LIMITS = { date: { min: '1900-01-01', max: '2199-12-31' }, time: {} }
const BARE = { width: '100%', padding: 0, border: 0, background: 'none', font: 'inherit' }

export const BrowserDatePicker = ({ label, mode, value, onChange }: DatePickerProps) => {
  const field = useFieldStyles()
  return (
    <View style={field.frame}>
      <View style={field.inside}>
        <AppText aria-hidden variant='caption' color='secondary'>
          {label}
        </AppText>
        <AppText>
          <input
            {...LIMITS[mode]}
            type={mode}
            aria-label={label}
            style={BARE}
            defaultValue={format(value, PATTERNS[mode])}
            onChange={({ target }) => {
              const picked = parse(target.value, PATTERNS[mode], value)
              if (target.validity.valid && isValid(picked)) {
                onChange(picked)
              }
            }}
          />
        </AppText>
      </View>
    </View>
  )
}
