import type { Cabinet, RowChanges } from '../model/cabinet'

export interface CabinetRepository {
  /** Comes before any write. After a failure it may be called again. */
  load(): Promise<Cabinet>
  /** Stores all of the changes, or throws and stores none. */
  write(changes: RowChanges): Promise<void>
}

export class NewerDatabaseError extends Error {}
