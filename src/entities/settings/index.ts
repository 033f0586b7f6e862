export * from './model/notice'
export * from './model/settings'
