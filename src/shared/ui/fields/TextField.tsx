import { type ReactNode, type RefObject, useRef, useState } from 'react'
import { Platform, Pressable, TextInput, type TextInputProps, View } from 'react-native'
import { TEXT_SIZE } from '@/shared/config'
import { createStyleHook, usePalette } from '@/shared/theme'
import { ErrorText } from '../basics/Announced'
import { AppText } from '../basics/AppText'
import { Column } from '../layout/Stack'
import { useFieldStyles } from './useFieldStyles'

export interface TextFieldProps extends TextInputProps {
  label: string
  value: string
  onChangeText: (text: string) => void
  error?: string
  /** Shown below the field while there is no error. */
  hint?: string
  /** A button inside the frame. */
  trailing?: ReactNode
  inputRef?: RefObject<TextInput | null>
}

/** Its label rests in the empty field, and floats above the text once there is focus or a value. */
export const TextField = ({ label, error, hint, trailing, inputRef, ...props }: TextFieldProps) => {
  const field = useFieldStyles()
  const styles = useStyles()
  const palette = usePalette()
  const ownRef = useRef<TextInput>(null)
  const input = inputRef ?? ownRef
  const [focused, setFocused] = useState(false)
  const floats = focused || props.value !== ''

  return (
    <Column gap='xs'>
      {/* If the frame could be flattened, restyling it might remount the input and drop its focus. */}
      <View
        collapsable={false}
        style={[field.frame, focused && field.focused, error !== undefined && field.invalid]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={field.inside}
          onPress={() => input.current?.focus()}
        >
          <AppText aria-hidden variant={floats ? 'caption' : 'body'} color='secondary'>
            {label}
          </AppText>
          <TextInput
            {...props}
            ref={input}
            aria-label={label}
            accessibilityHint={error ?? hint}
            placeholder={focused ? props.placeholder : undefined}
            placeholderTextColor={palette.placeholder}
            cursorColor={palette.primary}
            style={[styles.input, floats ? props.multiline && styles.tall : styles.overLabel]}
            onFocus={event => {
              setFocused(true)
              // iOS ignores the prop for a tap, which would turn 1 into 120 when 20 is typed.
              if (props.selectTextOnFocus && Platform.OS === 'ios') {
                input.current?.setSelection(0, props.value.length)
              }
              props.onFocus?.(event)
            }}
            onBlur={event => {
              setFocused(false)
              props.onBlur?.(event)
            }}
          />
        </Pressable>
        {trailing}
      </View>
      <ErrorText>{error}</ErrorText>
      {hint && !error ? (
        <AppText variant='small' color='secondary'>
          {hint}
        </AppText>
      ) : null}
    </Column>
  )
}

const useStyles = createStyleHook(palette => ({
  input: { padding: 0, fontSize: TEXT_SIZE.body, color: palette.text, textAlignVertical: 'top' },
  overLabel: { position: 'absolute', inset: 0 },
  tall: { minHeight: 88 },
}))
