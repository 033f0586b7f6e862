import { useState } from 'react'
import { ScrollView } from 'react-native'
import { type Change, deleteMedicines, useKeeper, useSortedLocations } from '@/entities/cabinet'
import { LocationSheet } from '@/entities/location'
import { SPACE } from '@/shared/config'
import { countOf, formatCount } from '@/shared/lib'
import { createStyleHook } from '@/shared/theme'
import { Announced, Button, ConfirmDialog, Row, showToast, toastFailure } from '@/shared/ui'
import { markThrownAway, moveMedicines } from '../model/changes'
import type { Selection } from '../model/useSelection'

const ACTIONS = ['Move', 'Thrown away, rebuy', 'Delete'] as const

export const SelectionBar = ({ selection }: { selection: Selection }) => {
  const { ids, allSelected, toggleAll, stop } = selection
  const styles = useStyles()
  const { apply } = useKeeper()
  const locations = useSortedLocations()
  const [asking, setAsking] = useState<(typeof ACTIONS)[number]>()
  const chosen = countOf(ids.length, 'medicine')

  const handleClose = () => setAsking(undefined)
  const finish = async (change: Change, outcome: string) => {
    await apply(change)
    stop()
    showToast(`${chosen} ${outcome}`)
  }

  return (
    <ScrollView
      style={styles.bar}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps='handled'
    >
      <Row wrap spread>
        <Announced variant='strong'>{`${formatCount(ids.length)} selected`}</Announced>
        <Button
          label={allSelected ? 'Select none' : 'Select all'}
          variant='plain'
          onPress={toggleAll}
        />
      </Row>
      <Row wrap>
        {ACTIONS.map(action => (
          <Button
            key={action}
            grow
            label={action}
            variant='outlined'
            destructive={action === 'Delete'}
            disabled={ids.length === 0}
            onPress={() => setAsking(action)}
          />
        ))}
      </Row>
      {asking === 'Move' && (
        <LocationSheet
          title={`Move ${chosen} to`}
          locations={locations}
          onChoose={name => finish(moveMedicines(ids, name), 'moved').catch(toastFailure)}
          onClose={handleClose}
        />
      )}
      {asking === 'Thrown away, rebuy' && (
        <ConfirmDialog
          title={`Mark ${chosen} as thrown away?`}
          message='The quantity becomes 0 and the dates are cleared. Anything that has run out goes on the list to rebuy.'
          confirmLabel='Thrown away'
          destructive={false}
          onConfirm={() => finish(markThrownAway(ids), 'marked as thrown away')}
          onClose={handleClose}
        />
      )}
      {asking === 'Delete' && (
        <ConfirmDialog
          title={`Delete ${chosen}?`}
          message="Photos and reminders are deleted too. This can't be undone."
          confirmLabel='Delete'
          onConfirm={() => finish(deleteMedicines(ids), 'deleted')}
          onClose={handleClose}
        />
      )}
    </ScrollView>
  )
}

const useStyles = createStyleHook(palette => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '40%',
    borderTopWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.bar,
  },
  content: { paddingHorizontal: SPACE.md, paddingBottom: 12 },
}))
