import { useState } from 'react'
import { locationNameOf, useKeeper } from '@/entities/cabinet'
import type { ScreenProps } from '@/shared/config'
import { showToast } from '@/shared/ui'
import { PackEditor } from './PackEditor'

export const EditorScreen = ({ navigation, route }: ScreenProps<'Editor'>) => {
  const { mode, id = '' } = route.params
  const [{ medicines, locations }] = useState(useKeeper().store.getState)
  const source = medicines.get(id)
  const [pack, setPack] = useState({
    number: 1,
    location: source ? locationNameOf(locations, source) : '',
  })

  return (
    <PackEditor
      key={pack.number}
      mode={mode}
      source={source}
      location={pack.location}
      onCancel={navigation.goBack}
      onSaved={savedId =>
        mode === 'edit' ? navigation.goBack() : navigation.replace('Detail', { id: savedId })
      }
      onSavedForAnother={({ name, location }) => {
        showToast(`Saved ${name}`)
        setPack({ number: pack.number + 1, location })
      }}
    />
  )
}
