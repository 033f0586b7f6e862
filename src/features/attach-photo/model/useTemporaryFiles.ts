import { useEffect, useRef } from 'react'
import { bestEffort } from '@/shared/lib'
import { useServices } from '@/shared/services'

/** Marks a file for removal when the screen closes, or at once if it arrives after that. */
export const useTemporaryFiles = () => {
  const { files } = useServices()
  const paths = useRef<string[] | null>(null)

  useEffect(() => {
    paths.current = []
    return () => {
      paths.current?.forEach(path => void bestEffort(files.remove(path)))
      paths.current = null
    }
  }, [files])

  return (path: string): string => {
    if (paths.current) {
      paths.current.push(path)
    } else {
      void bestEffort(files.remove(path))
    }
    return path
  }
}
