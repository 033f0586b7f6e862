import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Clock from 'lucide-react-native/icons/clock'
import { Platform } from 'react-native'
import { formatDay, formatTime } from '@/shared/lib'
import type { DatePickerProps } from '@/shared/services'
import { usePalette } from '@/shared/theme'
import { AppText, PickerField, Row, showToast } from '@/shared/ui'

/** Android's picker is a dialog, so a field of ours opens it. */
const DialogPicker = ({ label, mode, value, onChange }: DatePickerProps) => (
  <PickerField
    label={label}
    icon={mode === 'date' ? CalendarDays : Clock}
    value={(mode === 'date' ? formatDay : formatTime)(value.toISOString())}
    onPress={() =>
      DateTimePickerAndroid.open({
        mode,
        value,
        onValueChange: (_, date) => onChange(date),
        onError: () => showToast("Couldn't open the picker"),
      })
    }
  />
)

/** The compact picker of iOS is its own field. */
const CompactPicker = ({ label, mode, value, onChange }: DatePickerProps) => (
  <Row wrap spread>
    <AppText>{label}</AppText>
    <DateTimePicker
      display='compact'
      accentColor={usePalette().primary}
      mode={mode}
      value={value}
      onValueChange={(_, date) => onChange(date)}
    />
  </Row>
)

export const SystemDatePicker = (props: DatePickerProps) =>
  Platform.OS === 'android' ? <DialogPicker {...props} /> : <CompactPicker {...props} />
