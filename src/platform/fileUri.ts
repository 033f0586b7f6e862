const SCHEME = 'file://'

export const toFileUri = (path: string): string =>
  SCHEME + path.split('/').map(encodeURIComponent).join('/')

export const fromFileUri = (uri: string): string => decodeURIComponent(uri.slice(SCHEME.length))
