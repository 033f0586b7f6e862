export * from './scratch'
export * from './useChosenFile'
