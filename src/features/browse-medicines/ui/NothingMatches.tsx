import SearchX from 'lucide-react-native/icons/search-x'
import { memo } from 'react'
import { countOf } from '@/shared/lib'
import { Button, Placard } from '@/shared/ui'
import { clearFilters, setFilters, useBrowseStore } from '../model/browseStore'

export const NothingMatches = memo(function NothingMatches({ hidden }: { hidden: number }) {
  const searching = useBrowseStore(state => state.query !== '')
  const line = hidden
    ? `The filter chips are hiding ${countOf(hidden, 'medicine')}.`
    : 'Try fewer letters, or another word.'
  return (
    <Placard icon={SearchX} tone='secondary' title='Nothing matches' lines={[line]}>
      <Button label='Clear filters' variant='outlined' onPress={clearFilters} />
      {searching && hidden > 0 && (
        <Button
          label='Search in all'
          variant='plain'
          onPress={() => setFilters({ status: 'All', type: null })}
        />
      )}
    </Placard>
  )
})
