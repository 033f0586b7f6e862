import { StyleSheet, View } from 'react-native'
import { SPACE } from '@/shared/config'
import { Badge, type BadgeProps } from '@/shared/ui'
import {
  describeTimeLeft,
  effectiveExpiry,
  expiryStatus,
  type WarningWindow,
} from '../model/expiry'
import type { Medicine } from '../model/medicine'

export const badgesFor = (medicine: Medicine, soon: WarningWindow): BadgeProps[] => {
  const expiry = effectiveExpiry(medicine)
  const status = expiryStatus(medicine, soon)
  const badges: BadgeProps[] = []
  if (status === 'expired') {
    badges.push({ label: 'Expired', tone: 'danger' })
  }
  if (status === 'expiringSoon' && expiry) {
    badges.push({ label: describeTimeLeft(expiry, soon.today), tone: 'warning' })
  }
  if (medicine.quantity === 0) {
    badges.push({ label: 'Empty', tone: 'secondary' })
  }
  return badges
}

export const StatusBadges = ({ badges }: { badges: BadgeProps[] }) =>
  badges.length > 0 && (
    <View style={styles.badges}>
      {badges.map(badge => (
        <Badge key={badge.tone} {...badge} />
      ))}
    </View>
  )

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: SPACE.xs },
})
