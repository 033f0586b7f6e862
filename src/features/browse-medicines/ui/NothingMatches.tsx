import SearchX from 'lucide-react-native/icons/search-x'
import { memo } from 'react'
import { countOf } from '@/shared/lib'
import { Button, Placard } from '@/shared/ui'
import { clearFilters, setFilters, useBrowseStore } from '../model/browseStore'

interface NothingMatchesProps {
  /** How many medicines the chips are hiding. */
  hidden: number
  /** Leaves room above the keyboard for what follows. */
  compact: boolean
}

export const NothingMatches = memo(function NothingMatches({
  hidden,
  compact,
}: NothingMatchesProps) {
  const searching = useBrowseStore(state => state.query !== '')
  const line = hidden
    ? `The filter chips are hiding ${countOf(hidden, 'medicine')}.`
    : !compact && 'Try fewer letters, or another word.'
  return (
    <Placard
      icon={compact ? undefined : SearchX}
      tone='secondary'
      title='Nothing matches'
      lines={[line]}
    >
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
