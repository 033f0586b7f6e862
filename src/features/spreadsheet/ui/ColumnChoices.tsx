import { AppText, Section, SelectField, SwitchField } from '@/shared/ui'
import { type ColumnRole, FIELDS, headingOf } from '../model/columns'
import type { SheetPlan } from '../model/useSheetPlan'

const ROLES: ColumnRole[] = [...FIELDS, 'extra']

const roleLabel = (role: ColumnRole) => (role === 'extra' ? 'Added to the notes' : headingOf(role))

export const ColumnChoices = ({ plan }: { plan: SheetPlan }) => {
  const { sheet, roles, hasHeadings } = plan
  const titleOf = (heading: string, column: number) =>
    hasHeadings ? heading : `${heading} (${sheet.rows[0]?.cells[column] || 'blank'})`

  return (
    <Section title='Columns'>
      <AppText variant='small' color='secondary'>
        Each column of the sheet, and the field that it feeds.
      </AppText>
      {plan.headingsInDoubt && (
        <SwitchField
          label='The sheet has headings'
          value={hasHeadings}
          onChange={plan.setHasHeadings}
        />
      )}
      {sheet.headings.map(
        (heading, column) =>
          sheet.rows.some(({ cells }) => cells[column]) && (
            <SelectField
              key={column}
              title={titleOf(heading, column)}
              options={ROLES}
              value={roles[column] ?? 'extra'}
              labelOf={roleLabel}
              onChange={role => plan.setRole(column, role)}
            />
          ),
      )}
    </Section>
  )
}
