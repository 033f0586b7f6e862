import countBy from 'lodash-es/countBy'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket'
import { memo, useMemo } from 'react'
import { StyleSheet } from 'react-native'
import { useCabinet, useWarningWindow } from '@/entities/cabinet'
import { expiryStatus } from '@/entities/medicine'
import { CORNER, SPACE } from '@/shared/config'
import { formatCount } from '@/shared/lib'
import { usePalette } from '@/shared/theme'
import { AppText, Icon, Row, Touchable } from '@/shared/ui'
import { setFilters, useBrowseStore } from '../model/browseStore'

export const AlertCards = memo(function AlertCards({ rebuyCount }: { rebuyCount: number }) {
  const palette = usePalette()
  const medicines = useCabinet(state => state.medicines)
  const soon = useWarningWindow()
  const filtering = useBrowseStore(
    ({ query, status, type }) => query !== '' || status !== 'All' || type !== null,
  )
  const { expired = 0, expiringSoon = 0 } = useMemo(
    () => countBy([...medicines.values()], medicine => expiryStatus(medicine, soon)),
    [medicines, soon],
  )
  const cards = (
    [
      { status: 'Expired', count: expired, tone: 'danger', icon: CircleAlert },
      { status: 'Expiring soon', count: expiringSoon, tone: 'warning', icon: Clock },
      { status: 'To rebuy', count: rebuyCount, tone: 'accent', icon: ShoppingBasket },
    ] as const
  ).filter(({ count }) => count > 0)

  if (filtering || cards.length === 0) {
    return null
  }
  return (
    <Row wrap style={styles.cards}>
      {cards.map(({ status, count, tone, icon }) => (
        <Touchable
          key={status}
          style={[
            styles.card,
            { backgroundColor: palette[`${tone}Tint`] },
            cards.length < 3 && styles.wide,
          ]}
          onPress={() => setFilters({ status })}
        >
          <Icon glyph={icon} color={tone} size={20} />
          <AppText variant='label' color={tone} style={styles.label}>
            {`${formatCount(count)} ${status.toLowerCase()}`}
          </AppText>
        </Touchable>
      ))}
    </Row>
  )
})

const styles = StyleSheet.create({
  cards: { marginTop: SPACE.sm },
  card: {
    flexGrow: 1,
    gap: SPACE.xs,
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 10,
    borderRadius: CORNER.card,
  },
  wide: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: SPACE.sm,
    paddingHorizontal: 12,
  },
  label: { flexShrink: 1 },
})
