import { useFormik } from 'formik'
import memoize from 'lodash-es/memoize'
import pick from 'lodash-es/pick'
import { createRef, useState } from 'react'
import type { TextInput } from 'react-native'
import { checkEntry, type Entry, useCabinet, type ValidEntry } from '@/entities/cabinet'
import {
  type Medicine,
  type MedicineType,
  productDraft,
  type Unit,
  USUAL_UNIT,
} from '@/entities/medicine'
import type { TextFieldProps } from '@/shared/ui'

/** In the order in which the return key walks them. */
const TEXT_FIELDS = [
  'name',
  'expiry',
  'quantity',
  'purpose',
  'prescriptionNote',
  'friendLabel',
  'notes',
  'openedDate',
  'daysAfterOpening',
  'lowMark',
] as const

type TextFieldName = (typeof TEXT_FIELDS)[number]
export type EntryForm = ReturnType<typeof useEntryForm>

export const useEntryForm = (initialValues: Entry) => {
  const today = useCabinet(state => state.today)
  const [refFor] = useState(() => memoize((_: TextFieldName) => createRef<TextInput>()))
  const [unitIsChosen, setUnitIsChosen] = useState(initialValues.name !== '')

  const [typingIn, setTypingIn] = useState<TextFieldName>()

  const formik = useFormik<Entry>({
    initialValues,
    // Checked below instead: Formik validates asynchronously, redrawing twice more for each key.
    validateOnChange: false,
    onSubmit: () => Promise.resolve(),
  })
  const { values, touched, submitCount } = formik
  const { valid, errors } = checkEntry(values, today)

  const change = (fields: Partial<Entry>) => void formik.setValues({ ...values, ...fields })
  const focusFirstOf = (names: readonly TextFieldName[]) =>
    names
      .map(name => refFor(name).current)
      .find(Boolean)
      ?.focus()

  /** Half-typed text is not a mistake until the user moves on, nor an empty field until Save. */
  const errorOf = (name: TextFieldName) =>
    submitCount > 0 || (name !== typingIn && values[name] !== '') ? errors[name] : undefined

  const textField = (name: TextFieldName): Omit<TextFieldProps, 'label'> => ({
    inputRef: refFor(name),
    value: values[name],
    error: errorOf(name),
    onChangeText: text => change({ [name]: text }),
    onFocus: () => setTypingIn(name),
    onBlur: () => void formik.setFieldTouched(name, true, false),
    ...(name !== 'notes' &&
      name !== 'lowMark' && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => focusFirstOf(TEXT_FIELDS.slice(TEXT_FIELDS.indexOf(name) + 1)),
      }),
  })

  /** Gives the valid entry, or shows the errors and moves to the first of them. */
  const submit = async (): Promise<ValidEntry | undefined> => {
    await formik.submitForm()
    focusFirstOf(TEXT_FIELDS.filter(name => name in errors))
    return valid
  }

  return {
    values,
    dirty: formik.dirty,
    change,
    textField,
    submit,
    chooseType: (type: MedicineType) =>
      change({ type, unit: unitIsChosen ? values.unit : USUAL_UNIT[type] }),
    chooseUnit: (unit: Unit) => {
      setUnitIsChosen(true)
      change({ unit })
    },
    chooseProduct: (product: Medicine) => {
      setUnitIsChosen(true)
      const ownWords = TEXT_FIELDS.filter(name => touched[name] && values[name] !== '')
      change({ ...productDraft(product), ...pick(values, ownWords), name: product.name })
      focusFirstOf(['expiry'])
    },
  }
}
