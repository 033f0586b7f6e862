export * from './createStyleHook'
export * from './palette'
