import { readPlist, readText } from './projectFiles'

const info = readPlist('ios/Medlar/Info.plist')
const privacy = readPlist('ios/Medlar/PrivacyInfo.xcprivacy')
const project = readText('ios/Medlar.xcodeproj/project.pbxproj')

const valuesOfSetting = name => [
  ...new Set([...project.matchAll(new RegExp(`${name} = (.*);`, 'g'))].map(([, value]) => value)),
]

test('only the camera and the photo picker have a usage string, and each says why', () => {
  expect(Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'))).toEqual([
    ['NSCameraUsageDescription', expect.stringContaining('package')],
    ['NSPhotoLibraryUsageDescription', expect.stringContaining('package')],
  ])
  expect(readText('ios/Podfile')).toContain("setup_permissions(['Camera'])")
})

test.each(['UIFileSharingEnabled', 'UISupportsDocumentBrowser'])(
  '%s does not expose the data folder',
  key => {
    expect(info).not.toHaveProperty(key)
  },
)

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(privacy).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] })
})

test('it gives a reason for each restricted API, free disk space among them', () => {
  const reasons = privacy.NSPrivacyAccessedAPITypes.map(entry => [
    entry.NSPrivacyAccessedAPIType.replace('NSPrivacyAccessedAPICategory', ''),
    entry.NSPrivacyAccessedAPITypeReasons,
  ])
  expect(Object.fromEntries(reasons)).toEqual({
    DiskSpace: ['E174.1'],
    FileTimestamp: ['C617.1'],
    SystemBootTime: ['35F9.1'],
    UserDefaults: ['CA92.1'],
  })
})

test.each(['PrivacyInfo.xcprivacy', `${info.UILaunchStoryboardName}.storyboard`])(
  '%s is copied into the app',
  file => {
    const idOfLineWith = text => project.match(new RegExp(`^\\s*(\\w{24}) .*${text}`, 'm'))?.[1]
    const buildFile = idOfLineWith(`fileRef = ${idOfLineWith(`path = Medlar/${file};`)}`)
    const [, resources] = project.match(/isa = PBXResourcesBuildPhase;[^(]*\(([^)]*)\)/)
    expect(resources.match(/\w{24}/g)).toContain(buildFile)
    expect(readText(`ios/Medlar/${file}`)).toMatch(/^<\?xml/)
  },
)

test('the app uses scenes, without which the iOS 27 SDK stops it at launch', () => {
  expect(info.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  })
  expect(readText('ios/Medlar/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider')
})

test('the id, version and root component agree with the rest of the project', () => {
  const { version } = JSON.parse(readText('package.json'))
  expect(valuesOfSetting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['com.medlar'])
  expect(valuesOfSetting('MARKETING_VERSION')).toEqual([version])
  expect(readText('ios/Medlar/AppDelegate.swift')).toContain(
    `reactNativeFactoryModuleName: String { "${JSON.parse(readText('app.json')).name}" }`,
  )
})
