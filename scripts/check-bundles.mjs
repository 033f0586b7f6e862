import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs'
import { join } from 'node:path'

const ROOT = join(import.meta.dirname, '..')
const ENTRY = 'index.js'
const NOT_FOR_RELEASE = /^(dev|test|bench)\//
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform]

const run = (program, args) =>
  execFileSync(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  })

/** The command that Gradle and Xcode run. They leave minifying to Hermes. */
const makeBundle = (platform, dir) => {
  const bundle = join(dir, 'index.bundle')
  const options = {
    '--platform': platform,
    '--dev': 'false',
    '--minify': 'false',
    '--entry-file': join(ROOT, ENTRY),
    '--bundle-output': bundle,
    '--sourcemap-output': `${bundle}.map`,
    '--assets-dest': dir,
  }
  const command = ['node_modules/expo/bin/cli', 'export:embed', '--reset-cache']
  run(process.execPath, [...command, ...Object.entries(options).flat()])
  return bundle
}

/** From the project's root, with forward slashes. */
const modulesOf = bundle =>
  JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources.map(source =>
    source.replace(ROOT, '').replaceAll('\\', '/').replace(/^\//, ''),
  )

const compile = bundle => {
  const bytecode = `${bundle}.hbc`
  const hermesc = join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMESC)
  run(hermesc, ['-w', '-O', '-emit-binary', '-out', bytecode, bundle])
  return bytecode
}

for (const platform of ['android', 'ios']) {
  const dir = join(ROOT, 'build/bundles', platform)
  rmSync(dir, { recursive: true, force: true })
  mkdirSync(dir, { recursive: true })

  const bundle = makeBundle(platform, dir)
  const modules = modulesOf(bundle)
  // If the map wrote its paths another way, the search for strays would pass without seeing any.
  assert.ok(modules.includes(ENTRY), `The ${platform} source map does not list ${ENTRY}`)
  const strays = modules.filter(path => NOT_FOR_RELEASE.test(path))
  assert.ok(strays.length === 0, `The ${platform} bundle holds ${strays.join(', ')}`)

  const megabytes = (statSync(compile(bundle)).size / 1e6).toFixed(1)
  console.log(`${platform}: ${modules.length} modules, ${megabytes} MB of Hermes bytecode`)
}
