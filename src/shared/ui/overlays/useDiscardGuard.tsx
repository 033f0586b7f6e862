import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { Dialog } from './Dialog'

/**
 * Asks before typed changes are lost, whether to Cancel, the back gesture or the back button.
 * Render `discardPrompt`, and call `markSaved` before leaving with the changes stored.
 */
export const useDiscardGuard = (hasChanges: boolean) => {
  const navigation = useNavigation()
  const saved = useRef(false)
  const [leaving, setLeaving] = useState<NavigationAction>()

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (saved.current) {
      navigation.dispatch(action)
    } else {
      setLeaving(action)
    }
  })

  const discardPrompt = leaving && (
    <Dialog
      destructive
      title='Discard changes?'
      message='What you entered here will not be kept.'
      cancelLabel='Keep editing'
      confirmLabel='Discard'
      onClose={() => setLeaving(undefined)}
      onConfirm={() => {
        setLeaving(undefined)
        navigation.dispatch(leaving)
      }}
    />
  )

  const markSaved = () => {
    saved.current = true
  }

  // A second tap on Save can land while the screen slides away.
  const isSaved = () => saved.current

  return { discardPrompt, markSaved, isSaved }
}
