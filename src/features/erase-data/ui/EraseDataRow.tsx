import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import * as v from 'valibot'
import { useKeeper } from '@/entities/cabinet'
import { useServices } from '@/shared/services'
import { PromptDialog, SettingsRow, showToast } from '@/shared/ui'
import { eraseEverything } from '../model/eraseEverything'

const confirmationSchema = v.pipe(
  v.string(),
  v.trim(),
  v.value('DELETE', 'Type DELETE in capitals'),
)

export const EraseDataRow = ({ onErased }: { onErased: () => void }) => {
  const keeper = useKeeper()
  const services = useServices()
  const [asking, setAsking] = useState(false)

  const handleErase = async () => {
    await eraseEverything(keeper, services)
    onErased()
    showToast('All data deleted')
  }

  return (
    <>
      <SettingsRow
        destructive
        icon={Trash}
        title='Delete all data'
        subtitle='Erases everything that Medlar holds'
        onPress={() => setAsking(true)}
      />
      {asking && (
        <PromptDialog
          destructive
          title='Delete all data?'
          message="Every medicine, photo, location and reminder is erased, and the settings are reset. This can't be undone."
          label='Type DELETE to confirm'
          confirmLabel='Delete all'
          keyboard={{ autoCapitalize: 'characters', autoCorrect: false }}
          schema={confirmationSchema}
          onSubmit={handleErase}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}
