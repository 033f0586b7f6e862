import { Fragment, type ReactElement } from 'react'
import type { Medicine } from '@/entities/medicine'
import { Section } from '@/shared/ui'
import type { CloseMatch } from '../model/findCloseMatches'

interface CloseMatchesProps {
  matches: CloseMatch[]
  renderRow: (medicine: Medicine, reason: string) => ReactElement
}

export const CloseMatches = ({ matches, renderRow }: CloseMatchesProps) =>
  matches.length > 0 && (
    <Section tone='warning' title='Close matches: the name is different, so check the pack'>
      {matches.map(({ medicine, reason }) => (
        <Fragment key={medicine.id}>{renderRow(medicine, reason)}</Fragment>
      ))}
    </Section>
  )
