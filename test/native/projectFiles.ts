import { readFileSync } from 'node:fs'
import { resolve } from 'node:path'
import { XMLParser } from 'fast-xml-parser'

export const ROOT = resolve(__dirname, '../..')

export const readText = (path: string) => readFileSync(resolve(ROOT, path), 'utf8')

export const parseAndroidXml = (xml: string) =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: tag => tag.startsWith('uses-permission') || tag === 'exclude',
  }).parse(xml, true)

const fromPlistNode = node => {
  const [[tag, children]] = Object.entries(node)
  if (tag === 'dict') {
    const items = children.map(fromPlistNode)
    return Object.fromEntries(items.flatMap((key, at) => (at % 2 ? [] : [[key, items[at + 1]]])))
  }
  if (tag === 'array') {
    return children.map(fromPlistNode)
  }
  return tag === 'true' || tag === 'false' ? tag === 'true' : (children[0]?.['#text'] ?? '')
}

export const readPlist = (path: string) => {
  const options = { preserveOrder: true, parseTagValue: false, ignoreDeclaration: true }
  const [{ plist }] = new XMLParser(options).parse(readText(path), true)
  return fromPlistNode(plist[0])
}
