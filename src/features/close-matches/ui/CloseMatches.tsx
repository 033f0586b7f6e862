import { Fragment, type ReactElement, useMemo } from 'react'
import type { Medicine } from '@/entities/medicine'
import { Section } from '@/shared/ui'
import { findCloseMatches } from '../model/findCloseMatches'

interface CloseMatchesProps {
  medicines: Medicine[]
  query: string
  renderRow: (medicine: Medicine, reason: string) => ReactElement
}

export const CloseMatches = ({ medicines, query, renderRow }: CloseMatchesProps) => {
  const matches = useMemo(() => findCloseMatches(medicines, query), [medicines, query])
  return (
    matches.length > 0 && (
      <Section tone='warning' title='Close matches: the name is different, so check the pack'>
        {matches.map(({ medicine, reason }) => (
          <Fragment key={medicine.id}>{renderRow(medicine, reason)}</Fragment>
        ))}
      </Section>
    )
  )
}
