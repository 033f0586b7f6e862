import { locationNameOf, useCabinet, useWarningWindow } from '@/entities/cabinet'
import { type Medicine, MedicineRow } from '@/entities/medicine'
import {
  AlertCards,
  FilterChips,
  MedicineList,
  NothingMatches,
  ResultBar,
  SearchBox,
  useBrowse,
} from '@/features/browse-medicines'
import { SelectionBar, useSelection } from '@/features/clear-out'
import { CloseMatches, findCloseMatches } from '@/features/close-matches'
import { ShareRebuyButton, useRebuyList } from '@/features/rebuy'
import { Button, Column, FloatingButton, Screen } from '@/shared/ui'

interface StockedCabinetProps {
  onAdd: () => void
  onOpen: (id: string) => void
}

export const StockedCabinet = ({ onAdd, onOpen }: StockedCabinetProps) => {
  const locations = useCabinet(state => state.locations)
  const soon = useWarningWindow()
  const rebuy = useRebuyList()
  const { query, status, withinChips, matches, hiddenByChips } = useBrowse(rebuy.packIds)
  const closeMatches = matches.length === 0 ? findCloseMatches(withinChips, query) : []
  const selection = useSelection(matches)

  const rowProps = (medicine: Medicine) => ({
    medicine,
    soon,
    locationName: locationNameOf(locations, medicine),
  })

  const header = (
    <>
      <FilterChips />
      <AlertCards rebuyCount={rebuy.items.length} />
      {status === 'To rebuy' && matches.length > 0 && <ShareRebuyButton items={rebuy.items} />}
      {matches.length > 0 && <ResultBar count={matches.length} />}
    </>
  )

  const whenEmpty = (
    <Column>
      <NothingMatches hidden={hiddenByChips} compact={closeMatches.length > 0} />
      <CloseMatches
        matches={closeMatches}
        renderRow={(medicine, reason) => (
          <MedicineRow {...rowProps(medicine)} note={reason} onPress={onOpen} />
        )}
      />
    </Column>
  )

  return (
    <Screen
      title='Medicines'
      action={
        <Button
          variant='plain'
          label={selection.active ? 'Done' : 'Select'}
          onPress={selection.active ? selection.stop : selection.start}
        />
      }
    >
      <SearchBox />
      {/* Before the list, so that a screen reader reaches it without passing every row. */}
      {!selection.active && <FloatingButton label='Add medicine' onPress={onAdd} />}
      <MedicineList
        medicines={matches}
        header={header}
        whenEmpty={whenEmpty}
        renderRow={medicine => (
          <MedicineRow
            {...rowProps(medicine)}
            selected={selection.isSelected(medicine.id)}
            onPress={selection.active ? selection.toggle : onOpen}
            onLongPress={selection.toggle}
          />
        )}
      />
      {selection.active && <SelectionBar selection={selection} />}
    </Screen>
  )
}
