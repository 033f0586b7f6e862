import * as v from 'valibot'

/** A failure whose message was written for the user. */
export class Refusal extends Error {}

export const SAVE_FAILED = "Couldn't save"

export const messageFor = (error: unknown, otherwise: string): string =>
  error instanceof Refusal ? error.message : otherwise

export const parseOrRefuse = <Output>(schema: v.GenericSchema<string, Output>, text: string) => {
  const result = v.safeParse(schema, text)
  if (!result.success) {
    throw new Refusal(result.issues[0].message)
  }
  return result.output
}

/** For work that start-up repeats, and whose failure must not fail what the user asked for. */
export const bestEffort = (work: Promise<unknown>): Promise<void> =>
  work.then(
    () => undefined,
    (error: unknown) => console.warn(error),
  )
