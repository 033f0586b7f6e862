import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import { memo, useState } from 'react'
import { countOf } from '@/shared/lib'
import { useServices } from '@/shared/services'
import { AppText, Icon, OptionSheet, Row, Touchable, useAnnouncement } from '@/shared/ui'
import { chooseSort, useBrowseStore } from '../model/browseStore'
import { SORT_ORDERS } from '../model/sort'

const SortMenu = memo(function SortMenu() {
  const { flags } = useServices()
  const sort = useBrowseStore(state => state.sort)
  const [open, setOpen] = useState(false)
  return (
    <>
      <Touchable aria-label={`Sort: ${sort}`} onPress={() => setOpen(true)}>
        <Row gap='xs'>
          <Icon glyph={ArrowUpDown} color='accent' size={16} />
          <AppText variant='label' color='accent'>
            {sort}
          </AppText>
        </Row>
      </Touchable>
      {open && (
        <OptionSheet
          title='Sort'
          options={SORT_ORDERS}
          value={sort}
          labelOf={String}
          onChange={order => chooseSort(order, flags)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
})

export const ResultBar = ({ count }: { count: number }) => {
  const summary = countOf(count, 'medicine')
  useAnnouncement(summary)
  return (
    <Row wrap spread>
      <AppText role='status' variant='small' color='secondary'>
        {summary}
      </AppText>
      <SortMenu />
    </Row>
  )
}
