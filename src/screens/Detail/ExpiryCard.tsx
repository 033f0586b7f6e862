import { useWarningWindow } from '@/entities/cabinet'
import {
  describeTimeLeft,
  effectiveExpiry,
  expiryStatus,
  formatPrintedExpiry,
  type Medicine,
} from '@/entities/medicine'
import { OpenedPack } from '@/features/open-pack'
import { AppText, Card, Fact } from '@/shared/ui'

const COLORS = { expired: 'danger', expiringSoon: 'warning', ok: 'text', unknown: 'text' } as const

export const ExpiryCard = ({ medicine }: { medicine: Medicine }) => {
  const soon = useWarningWindow()
  const expiry = effectiveExpiry(medicine)
  return (
    <Card>
      {expiry !== null && (
        <AppText variant='heading' color={COLORS[expiryStatus(medicine, soon)]}>
          {describeTimeLeft(expiry, soon.today)}
        </AppText>
      )}
      <Fact label='Expiration date' value={formatPrintedExpiry(medicine)} otherwise='No date' />
      <OpenedPack medicine={medicine} />
    </Card>
  )
}
