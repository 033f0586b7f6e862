import { useEffect, useState } from 'react'
import { bestEffort, messageFor, useAction } from '@/shared/lib'
import { type ChosenFile, type Services, useServices } from '@/shared/services'

const OPEN_FAILED = "Couldn't open that file"

export const useFileChoice = (onChosen: (file: ChosenFile) => void) => {
  const { fileChooser } = useServices()
  const { run, busy, error } = useAction(OPEN_FAILED)
  const choose = () =>
    run(async () => {
      const file = await fileChooser.choose()
      if (file) {
        onChosen(file)
      }
    })
  return { choose, busy, error }
}

/** Reads a chosen file, and removes its temporary copy when the screen closes. */
export const useChosenFile = <Content>(
  file: ChosenFile,
  read: (file: ChosenFile, services: Services) => Promise<Content>,
) => {
  const services = useServices()
  const [state, setState] = useState<{ content?: Content; error?: string }>({})

  useEffect(() => {
    const reading = read(file, services).then(
      content => setState({ content }),
      (error: unknown) => setState({ error: messageFor(error, OPEN_FAILED) }),
    )
    return () => void bestEffort(reading.then(() => services.files.remove(file.path)))
  }, [file, read, services])

  return state
}
