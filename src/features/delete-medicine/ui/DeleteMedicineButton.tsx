import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { deleteMedicines, useKeeper } from '@/entities/cabinet'
import type { Medicine } from '@/entities/medicine'
import { Button, ConfirmDialog } from '@/shared/ui'

export const DeleteMedicineButton = ({ medicine: { id, name } }: { medicine: Medicine }) => {
  const { apply } = useKeeper()
  const [asking, setAsking] = useState(false)
  return (
    <>
      <Button
        label='Delete'
        variant='plain'
        destructive
        icon={Trash}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={`Delete ${name}?`}
          message="Its photo and reminders are deleted too. This can't be undone."
          confirmLabel='Delete'
          onConfirm={() => apply(deleteMedicines([id]))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}
