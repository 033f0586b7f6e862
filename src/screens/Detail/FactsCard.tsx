import { quantityLabel, type Medicine } from '@/entities/medicine'
import { formatDay } from '@/shared/lib'
import { Card, Fact } from '@/shared/ui'

const withNote = (answer: string, note: string) => (note ? `${answer} · ${note}` : answer)

export const FactsCard = ({ medicine }: { medicine: Medicine }) => (
  <Card>
    <Fact label='Purpose' value={medicine.purpose} otherwise='None' />
    <Fact
      label='Prescription'
      value={withNote(
        medicine.requiresPrescription ? 'Required' : 'Not marked as required',
        medicine.prescriptionNote,
      )}
    />
    <Fact
      label='Received from a friend'
      value={withNote(medicine.fromFriend ? 'Yes' : 'No', medicine.friendLabel)}
    />
    <Fact label='Notes' value={medicine.notes} otherwise='None' />
    {medicine.lowMark !== null && (
      <Fact label='Low mark' value={quantityLabel(medicine.lowMark, medicine.unit)} />
    )}
    <Fact label='Added' value={formatDay(medicine.createdAt)} />
  </Card>
)
