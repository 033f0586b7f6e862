import { execFileSync } from 'node:child_process'
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { strFromU8, unzipSync } from 'fflate'
import { readText, ROOT } from './projectFiles'

const MANIFEST = 'AndroidManifest.xml'
const NOT_IN_A_RELEASE = /(^|[\\/])(build|debug|debugOptimized|test|androidTest)[\\/]/

const askAutolinking = (command: string) => {
  const args = ['node_modules/expo/bin/autolinking', command, '--platform', 'android', '--json']
  return JSON.parse(execFileSync(process.execPath, args, { cwd: ROOT, encoding: 'utf8' }))
}

/** Expo's modules ship prebuilt too, in a Maven repository beside their sources. */
const foldersOfExpoProject = ({ sourceDir, publication }) =>
  publication ? [sourceDir, join(sourceDir, '..', publication.repository)] : [sourceDir]

const linkedFolders = () => [
  { library: 'react-native', dir: join(ROOT, 'node_modules/react-native/ReactAndroid') },
  ...Object.values(askAutolinking('react-native-config').dependencies).map(
    ({ name, platforms }) => ({
      library: name,
      dir: platforms.android.sourceDir,
    }),
  ),
  ...askAutolinking('resolve').modules.flatMap(({ packageName, projects }) =>
    projects.flatMap(foldersOfExpoProject).map(dir => ({ library: packageName, dir })),
  ),
]

const readManifest = (path: string) =>
  path.endsWith('.aar')
    ? strFromU8(
        unzipSync(readFileSync(path), { filter: ({ name }) => name === MANIFEST })[MANIFEST],
      )
    : readText(path)

/** Every manifest under node_modules that Gradle merges into a release. */
export const libraryManifests = () =>
  linkedFolders()
    .filter(({ dir }) => existsSync(dir))
    .flatMap(({ library, dir }) =>
      readdirSync(dir, { recursive: true, encoding: 'utf8' })
        .filter(file => file.endsWith(MANIFEST) || file.endsWith('.aar'))
        .filter(file => !NOT_IN_A_RELEASE.test(file))
        .map(file => ({ library, xml: readManifest(join(dir, file)) })),
    )
