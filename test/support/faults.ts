/** Whether an operation fails, given how many steps it comes after the one that the fault hits. */
export const FAULTS = {
  'one write fails': since => since === 0,
  'the disk fills': (since, operation) => since >= 0 && operation === 'write',
  'the app dies': since => since >= 0,
}

/** Gives a counter of the writes and removals that the phone then attempts. */
export const injectFault = (phone, fault, hit = 0) => {
  const counter = { steps: 0 }
  phone.fault = operation => {
    const since = counter.steps++ - hit
    if (FAULTS[fault]?.(since, operation)) {
      throw new Error('Injected')
    }
  }
  return counter
}
