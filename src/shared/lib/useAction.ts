import { useRef, useState } from 'react'
import { messageFor, SAVE_FAILED } from './errors'

/** Runs one piece of work at a time, so a double tap acts once, and words its failure. */
export const useAction = (failure = SAVE_FAILED) => {
  const running = useRef(false)
  const [busy, setBusy] = useState(false)
  const [error, setError] = useState<string>()

  const run = async (work: () => Promise<unknown>): Promise<void> => {
    if (running.current) {
      return
    }
    running.current = true
    setBusy(true)
    setError(undefined)
    try {
      await work()
    } catch (cause) {
      setError(messageFor(cause, failure))
    } finally {
      running.current = false
      setBusy(false)
    }
  }

  return { run, busy, error }
}
