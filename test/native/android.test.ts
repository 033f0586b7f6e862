import { libraryManifests } from './libraryManifests'
import { parseAndroidXml, readText } from './projectFiles'

const main = readText('android/app/src/main/AndroidManifest.xml')
const release = readText('android/app/src/release/AndroidManifest.xml')
const gradle = readText('android/app/build.gradle')

const permissionsOf = xml =>
  Object.entries(parseAndroidXml(xml).manifest)
    .filter(([tag]) => tag.startsWith('uses-permission'))
    .flatMap(([, elements]) => elements)
    .map(element => ({
      name: element['android:name'].replace('android.permission.', ''),
      isRemoval: element['tools:node'] === 'remove',
    }))

describe('permissions in a release', () => {
  const ours = [main, release].flatMap(permissionsOf)
  const brought = libraryManifests().flatMap(({ library, xml }) =>
    permissionsOf(xml).map(({ name }) => ({ library, name })),
  )

  test('we allow only what reminders need', () => {
    expect(ours.filter(({ isRemoval }) => !isRemoval).map(({ name }) => name)).toEqual([
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'WAKE_LOCK',
    ])
  })

  test.each(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
    '%s is removed',
    name => {
      expect(permissionsOf(release)).toContainEqual({ name, isRemoval: true })
    },
  )

  test('no library brings one that we have neither allowed nor removed', () => {
    const decided = ours.map(({ name }) => name)
    expect(brought.filter(({ name }) => !decided.includes(name))).toEqual([])
  })

  test.each([
    ['a React Native library', '@dr.pogodin/react-native-fs', 'WRITE_EXTERNAL_STORAGE'],
    ['an Expo module that we get indirectly', 'expo-file-system', 'INTERNET'],
    ['a prebuilt .aar', '@notifee/react-native', 'SCHEDULE_EXACT_ALARM'],
  ])('the search sees into %s', (_kind, library, name) => {
    expect(brought).toContainEqual({ library, name })
  })
})

describe("the system's own backups", () => {
  test('are switched off', () => {
    expect(parseAndroidXml(main).manifest.application).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    })
  })

  test.each(['cloud-backup', 'device-transfer'])('%s takes nothing', route => {
    const xml = readText('android/app/src/main/res/xml/data_extraction_rules.xml')
    const { include, exclude } = parseAndroidXml(xml)['data-extraction-rules'][route]
    const internal = ['root', 'file', 'database', 'sharedpref']
    const domains = [...internal, 'external', ...internal.map(domain => `device_${domain}`)]
    expect(include).toBeUndefined()
    expect(exclude).toEqual(domains.map(domain => ({ domain, path: '.' })))
  })
})

test('a release is signed with the upload key or not at all', () => {
  expect(gradle.match(/signingConfig\b.*/g)).toEqual([
    'signingConfig = signingConfigs.findByName("release")',
  ])
})

test('the id, version and root component agree with the rest of the project', () => {
  expect(gradle).toContain('applicationId "com.medlar"')
  expect(gradle).toContain(`versionName "${JSON.parse(readText('package.json')).version}"`)
  expect(readText('android/app/src/main/java/com/medlar/MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${JSON.parse(readText('app.json')).name}"`,
  )
})
