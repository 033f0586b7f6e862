import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

process.chdir(join(import.meta.dirname, '..'))

const run = (script, ...args) =>
  execFileSync(process.execPath, [join('node_modules', script), ...args], { encoding: 'utf8' })

const askExpo = (...args) => JSON.parse(run('expo/bin/autolinking', ...args, '--json'))

const ships = (name, file) => existsSync(join('node_modules', name, file))

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'))
const nativeDependencies = Object.keys(dependencies).filter(
  name => name !== 'react-native' && ['android', 'ios', 'apple'].some(dir => ships(name, dir)),
)
const expoModules = nativeDependencies.filter(name => ships(name, 'expo-module.config.json'))
const reactNativeModules = nativeDependencies.filter(name => !expoModules.includes(name))

const assertLinked = (linker, names, isLinked) => {
  const missing = names.filter(name => !isLinked(name))
  assert.ok(missing.length === 0, `${linker} does not link ${missing.join(', ')}`)
  console.log(`${linker} links ${names.length} of ${names.length}`)
}

const checkLinking = () => {
  const communityConfig = JSON.parse(run('react-native/cli.js', 'config'))
  for (const platform of ['android', 'ios']) {
    const linkedBy = config => name => config.dependencies[name]?.platforms[platform]
    assertLinked(`${platform}: react-native config`, reactNativeModules, linkedBy(communityConfig))

    // This is the list that Gradle and CocoaPods ask for.
    const expoConfig = askExpo('react-native-config', '--platform', platform)
    assertLinked(`${platform}: expo react-native-config`, reactNativeModules, linkedBy(expoConfig))

    const { modules } = askExpo('resolve', '--platform', platform === 'ios' ? 'apple' : platform)
    assertLinked(`${platform}: expo resolve`, expoModules, name =>
      modules.some(({ packageName }) => packageName === name),
    )
  }
}

const checkDuplicates = () => {
  // The command exits with 0 whatever it finds.
  const names = askExpo('verify').duplicates.map(({ name }) => name)
  assert.ok(names.length === 0, `Installed more than once: ${names.join(', ')}`)
  console.log('No native module is installed twice')
}

const checkCodegen = platform => {
  const output = mkdtempSync(join(tmpdir(), 'medlar-codegen-'))
  try {
    const script = 'react-native/scripts/generate-codegen-artifacts.js'
    run(script, '--path=.', `--targetPlatform=${platform}`, `--outputPath=${output}`)
    const headers = readdirSync(output, { recursive: true }).filter(file => file.endsWith('.h'))
    assert.ok(headers.length > 0, `${platform}: codegen wrote nothing`)
    console.log(`${platform}: codegen wrote ${headers.length} headers`)
  } finally {
    rmSync(output, { recursive: true })
  }
}

checkLinking()
checkDuplicates()
checkCodegen('android')
checkCodegen('ios')
