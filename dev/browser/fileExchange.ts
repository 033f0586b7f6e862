import type { ChosenFile } from '@/shared/services'
import type { MemoryDisk } from '../stand-ins/memoryDisk'

/** Opens the browser's file chooser, and copies the choice to a temporary file. */
export const upload = async (disk: MemoryDisk, accept = ''): Promise<ChosenFile | null> => {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  })
  document.body.append(input)
  await new Promise(resolve => {
    input.onchange = resolve
    input.oncancel = resolve
    input.click()
  })
  input.remove()
  const file = input.files?.[0]
  if (!file) {
    return null
  }
  return {
    name: file.name,
    path: await disk.writeTemporary(new Uint8Array(await file.arrayBuffer())),
  }
}

export const download = (disk: MemoryDisk, path: string, type: string): void => {
  const href = URL.createObjectURL(new Blob([disk.read(path)], { type }))
  Object.assign(document.createElement('a'), { href, download: path.split('/').at(-1) }).click()
}
