import { useMemo, useState } from 'react'
import { useCabinet } from '@/entities/cabinet'
import { Chip, Column, Row, TextField } from '@/shared/ui'
import { suggestProducts } from '../model/suggestProducts'
import type { EntryForm } from '../model/useEntryForm'

interface NameFieldProps {
  form: EntryForm
  isNew: boolean
  autoFocus: boolean
}

export const NameField = ({ form, isNew, autoFocus }: NameFieldProps) => {
  const medicines = useCabinet(state => state.medicines)
  const [chosenName, setChosenName] = useState<string>()
  const { name } = form.values
  const suggestions = useMemo(
    () => (isNew && name !== chosenName ? suggestProducts(medicines.values(), name) : []),
    [isNew, name, chosenName, medicines],
  )

  return (
    <Column>
      <TextField
        label='Name'
        autoFocus={autoFocus}
        autoCorrect={false}
        {...form.textField('name')}
      />
      <Row wrap gap='xs'>
        {suggestions.map(product => (
          <Chip
            key={product.id}
            label={product.name}
            aria-label={`Fill in ${product.name}`}
            onPress={() => {
              setChosenName(product.name)
              form.chooseProduct(product)
            }}
          />
        ))}
      </Row>
    </Column>
  )
}
