import { createContext, useContext } from 'react'

/** A provider, and a hook that never gives null. */
export const createRequiredContext = <Value>(name: string) => {
  const Context = createContext<Value | null>(null)
  const useValue = (): Value => {
    const value = useContext(Context)
    if (value === null) {
      throw new Error(`${name} has no provider`)
    }
    return value
  }
  return [Context.Provider, useValue] as const
}
