import { StyleSheet } from 'react-native'
import { v4 as uuid } from 'uuid'
import { useKeeper, type ValidEntry } from '@/entities/cabinet'
import type { Medicine } from '@/entities/medicine'
import { CropPhoto, PhotoField, usePhotoDraft } from '@/features/attach-photo'
import {
  type EditorMode,
  MedicineFields,
  saveMedicine,
  startingEntry,
  useEntryForm,
} from '@/features/edit-medicine'
import { useAction } from '@/shared/lib'
import { Button, Column, ErrorText, Row, Screen, ScrollBody, useDiscardGuard } from '@/shared/ui'

const TITLES: Record<EditorMode, string> = {
  new: 'New medicine',
  edit: 'Edit medicine',
  anotherPack: 'Another pack',
}

interface PackEditorProps {
  mode: EditorMode
  /** The pack that is edited, or that another one is modelled on. */
  source: Medicine | undefined
  location: string
  onCancel: () => void
  onSaved: (id: string) => void
  onSavedForAnother: (entry: ValidEntry) => void
}

export const PackEditor = (props: PackEditorProps) => {
  const { mode, source, location, onCancel, onSaved, onSavedForAnother } = props
  const { apply } = useKeeper()
  const form = useEntryForm(startingEntry(mode, location, source))
  const photo = usePhotoDraft(source?.photoPath ?? null)
  const guard = useDiscardGuard((form.dirty || photo.changed) && !photo.toCrop)
  const { run, error } = useAction()
  const edited = mode === 'edit' ? source : undefined

  const save = (then: (id: string, entry: ValidEntry) => void) =>
    run(async () => {
      const entry = await form.submit()
      if (entry && !guard.isSaved()) {
        const id = edited?.id ?? uuid()
        const keepsPhoto = edited && !photo.changed
        await apply(saveMedicine(id, entry, keepsPhoto ? undefined : await photo.filesToStore()))
        guard.markSaved()
        then(id, entry)
      }
    })

  const footer = (
    <>
      <ErrorText>{error}</ErrorText>
      <Row wrap>
        {mode === 'new' && (
          <Button
            grow
            label='Save and add another'
            variant='outlined'
            onPress={() => save((_, entry) => onSavedForAnother(entry))}
          />
        )}
        <Button grow label='Save' onPress={() => save(onSaved)} />
      </Row>
    </>
  )

  return (
    <>
      <Column fill style={photo.toCrop && styles.hidden}>
        <Screen
          title={TITLES[mode]}
          action={<Button label='Cancel' variant='plain' onPress={onCancel} />}
        >
          <ScrollBody footer={footer}>
            <PhotoField draft={photo} />
            <MedicineFields form={form} mode={mode} autoFocus={!photo.touched} />
          </ScrollBody>
        </Screen>
      </Column>
      {photo.toCrop && <CropPhoto picture={photo.toCrop} draft={photo} />}
      {guard.discardPrompt}
    </>
  )
}

const styles = StyleSheet.create({ hidden: { display: 'none' } })
