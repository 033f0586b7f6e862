import debounce from 'lodash-es/debounce'
import { useEffect, useMemo, useRef } from 'react'
import { AccessibilityInfo } from 'react-native'
import { AppText, type AppTextProps } from './AppText'

/** Long enough that a screen reader speaks the end of a burst of keystrokes, not each of them. */
const PAUSE_MS = 400

/** Has a screen reader speak the text whenever it changes from what it was at first. */
export const useAnnouncement = (text: string, atFirst = text) => {
  const spoken = useRef(atFirst)
  const speak = useMemo(
    () => debounce((words: string) => AccessibilityInfo.announceForAccessibility(words), PAUSE_MS),
    [],
  )
  useEffect(() => () => speak.cancel(), [speak])
  useEffect(() => {
    if (text !== spoken.current) {
      spoken.current = text
      speak(text)
    }
  }, [text, speak])
}

interface AnnouncedProps extends AppTextProps {
  children: string
}

/** Text that is spoken when it appears or changes. */
export const Announced = ({ children, ...props }: AnnouncedProps) => {
  useAnnouncement(children, '')
  return (
    <AppText role='status' {...props}>
      {children}
    </AppText>
  )
}

export const ErrorText = ({ children }: { children: string | undefined }) =>
  children ? (
    <Announced role='alert' variant='small' color='danger'>
      {children}
    </Announced>
  ) : null
