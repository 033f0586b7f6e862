import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { SystemDatePicker } from '@/platform/SystemDatePicker'
import { ToastHost } from '@/shared/ui'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}))

const [value, picked] = [new Date(2027, 2, 15), new Date(2027, 9, 2)]

const renderOn = system => {
  jest.replaceProperty(Platform, 'OS', system)
  const onChange = jest.fn()
  render(
    <>
      <SystemDatePicker label='Day' mode='date' value={value} onChange={onChange} />
      <ToastHost />
    </>,
  )
  return onChange
}

test('on Android a field opens the dialog, and passes on its choice or its failure', () => {
  const onChange = renderOn('android')
  fireEvent.press(screen.getByLabelText('Day: 15 March 2027'))
  const [dialog] = DateTimePickerAndroid.open.mock.lastCall
  expect(dialog).toMatchObject({ mode: 'date', value })

  dialog.onValueChange({}, picked)
  act(() => dialog.onError(new Error('No activity')))
  expect(onChange.mock.calls).toEqual([[picked]])
  expect(screen.getByText("Couldn't open the picker")).toBeVisible()
})

test('on iOS the compact picker passes on its choice', () => {
  const onChange = renderOn('ios')
  screen.UNSAFE_getByProps({ display: 'compact' }).props.onValueChange({}, picked)
  expect(onChange.mock.calls).toEqual([[picked]])
})
