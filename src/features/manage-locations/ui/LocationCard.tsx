import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useKeeper } from '@/entities/cabinet'
import { type Location, locationNameSchema } from '@/entities/location'
import { SPACE } from '@/shared/config'
import { countOf, useAction } from '@/shared/lib'
import { AppText, Card, Column, ErrorText, IconButton, PromptDialog, Row } from '@/shared/ui'
import { deleteLocation, renameLocation } from '../model/changes'

interface LocationCardProps {
  location: Location
  medicineCount: number
}

export const LocationCard = ({ location: { id, name }, medicineCount }: LocationCardProps) => {
  const { apply } = useKeeper()
  const [renaming, setRenaming] = useState(false)
  const { run, error } = useAction()
  return (
    <Card style={styles.card}>
      <Row gap='xs'>
        <Column fill accessible>
          <AppText variant='strong'>{name}</AppText>
          <AppText variant='small' color='secondary'>
            {medicineCount > 0 ? countOf(medicineCount, 'medicine') : 'Not in use'}
          </AppText>
        </Column>
        <IconButton label={`Rename ${name}`} icon={Pencil} onPress={() => setRenaming(true)} />
        <IconButton
          label={`Delete ${name}`}
          icon={Trash}
          color={medicineCount > 0 ? 'secondary' : 'danger'}
          onPress={() => run(() => apply(deleteLocation(id)))}
        />
      </Row>
      <ErrorText>{error}</ErrorText>
      {renaming && (
        <PromptDialog
          title='Rename location'
          label='Name'
          initialText={name}
          schema={locationNameSchema}
          onSubmit={newName => apply(renameLocation(id, newName))}
          onClose={() => setRenaming(false)}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingVertical: SPACE.sm, paddingRight: SPACE.xs },
})
