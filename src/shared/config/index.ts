export type * from './routes'
export * from './tokens'
