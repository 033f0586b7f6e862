import { createRoot } from 'react-dom/client'
import { App } from '@/app'
import { createPreview } from './browser/createPreview'
import { Panel } from './panel/Panel'
import { loadSampleCabinet } from './sample/loadSampleCabinet'

const rootAt = (id: string) => createRoot(document.getElementById(id) as HTMLElement)

const preview = await createPreview()

// A phone has its fonts from the start, so the preview must not fetch one halfway through.
await Promise.all([400, 500, 600, 700].map(weight => document.fonts.load(`${weight} 1em Roboto`)))

rootAt('app').render(<App repository={preview.repository} services={preview.services} />)
rootAt('panel').render(<Panel preview={preview} />)

// Browser tests work the stand-ins through this, in windows too narrow for the panel.
Object.assign(window, { preview: { ...preview, loadSample: () => loadSampleCabinet(preview) } })
