export * from './model/location'
export * from './ui/LocationSheet'
