export * from './model/morning'
export * from './model/reminder'
