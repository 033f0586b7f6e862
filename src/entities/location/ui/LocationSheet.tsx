import MapPin from 'lucide-react-native/icons/map-pin'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import * as v from 'valibot'
import { fold } from '@/shared/lib'
import { AppText, Button, OptionList, Sheet, TextField } from '@/shared/ui'
import { type Location, locationKey, optionalLocationNameSchema } from '../model/location'

/** A sheet mounts all of its rows, and an import can bring thousands of locations. */
const MAX_LISTED = 40

interface LocationSheetProps {
  title: string
  locations: Location[]
  value?: string
  /** Gets the name of an existing location or a new one, or an empty name for none. */
  onChoose: (name: string) => void
  onClose: () => void
}

export const LocationSheet = ({
  title,
  locations,
  value,
  onChoose,
  onClose,
}: LocationSheetProps) => {
  const [text, setText] = useState('')
  const typed = v.safeParse(optionalLocationNameSchema, text)
  const typedName = typed.success ? typed.output : ''
  const names = locations.map(({ name }) => name).filter(name => fold(name).includes(fold(text)))
  const existingName = names.find(name => locationKey(name) === locationKey(text))

  const handleChoose = (name: string) => {
    onClose()
    onChoose(name)
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        label='New location'
        placeholder='Such as Bathroom'
        returnKeyType='done'
        value={text}
        error={typed.issues?.[0].message}
        onChangeText={setText}
        onSubmitEditing={() => typedName && handleChoose(existingName ?? typedName)}
      />
      {typedName && !existingName ? (
        <Button label={`Add "${typedName}"`} icon={Plus} onPress={() => handleChoose(typedName)} />
      ) : null}
      <OptionList
        title={title}
        options={[...names.slice(0, MAX_LISTED), '']}
        value={value}
        labelOf={name => name || 'No location'}
        iconOf={name => (name ? MapPin : MapPinOff)}
        onChange={handleChoose}
      />
      {names.length > MAX_LISTED && (
        <AppText variant='small' color='secondary'>
          Type above to find the others.
        </AppText>
      )}
    </Sheet>
  )
}
