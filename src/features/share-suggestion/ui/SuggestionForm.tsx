import Share2 from 'lucide-react-native/icons/share-2'
import { useState } from 'react'
import { Refusal, useAction } from '@/shared/lib'
import { useServices } from '@/shared/services'
import { AppText, Button, ScrollBody, TextField, useDiscardGuard } from '@/shared/ui'

export const SuggestionForm = () => {
  const { shareSheet } = useServices()
  const [text, setText] = useState('')
  const [sharedText, setSharedText] = useState('')
  const { run, error } = useAction("Couldn't open the share sheet")
  const suggestion = text.trim()
  const { discardPrompt } = useDiscardGuard(suggestion !== '' && suggestion !== sharedText)

  // The text stays afterwards: the other app may yet fail to send it.
  const handleShare = () =>
    run(async () => {
      if (suggestion === '') {
        throw new Refusal('Write your suggestion first')
      }
      if ((await shareSheet.shareText(suggestion)) === 'shared') {
        setSharedText(suggestion)
      }
    })

  return (
    <ScrollBody footer={<Button label='Share' icon={Share2} onPress={handleShare} />}>
      <AppText color='secondary'>
        Only what you write here is shared, through an app that you choose. Nothing is sent
        automatically.
      </AppText>
      <TextField
        label='Your suggestion'
        multiline
        autoFocus
        value={text}
        error={error}
        onChangeText={setText}
      />
      {discardPrompt}
    </ScrollBody>
  )
}
