import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { transformAsync } from '@babel/core'
import react from '@vitejs/plugin-react'
import { marked } from 'marked'
import { defineConfig, type Plugin } from 'vite'

const fromRoot = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url))

/** `.web.js` selects the libraries' own browser builds. The app has no such twins. */
const extensions = ['.web.js', '.mjs', '.js', '.mts', '.ts', '.tsx', '.json']

const LIBRARIES_WITH_WORKLETS =
  /node_modules\/(react-native-(gesture-handler|keyboard-controller)|@gorhom\/bottom-sheet)\/.*\.js$/

/** Reanimated needs its Babel plugin in the browser too. */
const worklets = (): Plugin => ({
  name: 'worklets',
  async transform(code, filename) {
    const isOurs = filename.endsWith('.tsx') && code.includes('useAnimatedStyle')
    if (isOurs || LIBRARIES_WITH_WORKLETS.test(filename)) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      })
      return { code: result?.code ?? code, map: null }
    }
  },
})

const userGuide = (): Plugin => ({
  name: 'user-guide',
  configureServer(server) {
    server.middlewares.use('/guide', (_, response) => {
      const guide = marked(readFileSync(fromRoot('docs/user-guide.md'), 'utf8'), { async: false })
      const page = readFileSync(fromRoot('dev/guide.html'), 'utf8')
      response.setHeader('Content-Type', 'text/html')
      response.end(page.replace('<!-- guide -->', () => guide))
    })
  },
})

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode !== 'production'),
    'process.env.JEST_WORKER_ID': 'undefined',
  }
  return {
    root: fromRoot('dev'),
    cacheDir: fromRoot('node_modules/.vite'),
    plugins: [react(), worklets(), userGuide()],
    define,
    resolve: {
      extensions,
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        { find: /^@\//, replacement: fromRoot('src/') },
      ],
    },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions }, transform: { define }, plugins: [worklets()] },
    },
    server: { host: '127.0.0.1' },
  }
})
