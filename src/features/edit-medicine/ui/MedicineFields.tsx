import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSortedLocations } from '@/entities/cabinet'
import { LocationSheet } from '@/entities/location'
import { MEDICINE_TYPES, typeIcon, typeLabel, UNITS } from '@/entities/medicine'
import { Column, PickerField, Row, SelectField, SwitchField, TextField } from '@/shared/ui'
import type { EditorMode } from '../model/startingEntry'
import type { EntryForm } from '../model/useEntryForm'
import { AlreadyExpired } from './AlreadyExpired'
import { DateField } from './DateField'
import { NameField } from './NameField'
import { OptionalFields } from './OptionalFields'

interface MedicineFieldsProps {
  form: EntryForm
  mode: EditorMode
  /** iOS acts on this again each time that the form comes out of hiding. */
  autoFocus: boolean
}

export const MedicineFields = ({ form, mode, autoFocus }: MedicineFieldsProps) => {
  const { values, change, textField } = form
  const locations = useSortedLocations()
  const [pickingLocation, setPickingLocation] = useState(false)

  return (
    <>
      <NameField form={form} isNew={mode === 'new'} autoFocus={autoFocus && mode === 'new'} />
      <Column gap='xs'>
        <DateField
          allowMonth
          label='Expiration date'
          placeholder='MM/YYYY'
          autoFocus={autoFocus && mode === 'anotherPack'}
          {...textField('expiry')}
        />
        <AlreadyExpired entry={values} />
      </Column>
      <SelectField
        title='Type'
        options={MEDICINE_TYPES}
        value={values.type}
        labelOf={typeLabel}
        iconOf={typeIcon}
        onChange={form.chooseType}
      />
      <Row style={styles.pair}>
        <Column fill>
          <TextField
            label='Quantity'
            inputMode='decimal'
            selectTextOnFocus
            {...textField('quantity')}
          />
        </Column>
        <View style={styles.unit}>
          <SelectField
            title='Unit'
            options={UNITS}
            value={values.unit}
            labelOf={String}
            onChange={form.chooseUnit}
          />
        </View>
      </Row>
      <PickerField
        label='Location'
        value={values.location}
        onPress={() => setPickingLocation(true)}
      />
      {pickingLocation && (
        <LocationSheet
          title='Location'
          locations={locations}
          value={values.location}
          onChoose={location => change({ location })}
          onClose={() => setPickingLocation(false)}
        />
      )}
      <TextField label='Purpose' {...textField('purpose')} />
      <Column gap='xs'>
        <SwitchField
          label='Requires prescription'
          value={values.requiresPrescription}
          onChange={requiresPrescription => change({ requiresPrescription })}
        />
        {(values.requiresPrescription || values.prescriptionNote !== '') && (
          <TextField label='Prescription note' {...textField('prescriptionNote')} />
        )}
        <SwitchField
          label='Received from a friend'
          value={values.fromFriend}
          onChange={fromFriend => change({ fromFriend })}
        />
        {(values.fromFriend || values.friendLabel !== '') && (
          <TextField label='Friend label' {...textField('friendLabel')} />
        )}
      </Column>
      <TextField label='Notes' multiline {...textField('notes')} />
      <OptionalFields form={form} />
    </>
  )
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  unit: { width: 156 },
})
