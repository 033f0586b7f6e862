import { mkdir, readFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import sharp from 'sharp'

const ROOT = join(import.meta.dirname, '..')
const ANDROID_RES = join(ROOT, 'android/app/src/main/res')
const IOS_ASSETS = join(ROOT, 'ios/Medlar/Images.xcassets')
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 }
const IOS_SCALES = [2, 3]
/** In points, as in BootSplash.storyboard. Android crops a logo wider than 134. */
const SPLASH_LOGO_SIDE = 112
const TRANSPARENT = '#ffffff00'

const drawing = await readFile(join(ROOT, 'assets/icon.svg'))
const markAlone = await sharp(drawing, { svg: { stylesheet: '#ground { display: none }' } })
  .trim()
  .toBuffer()

const mark = side =>
  sharp(markAlone).resize(side, side, { fit: 'contain', background: TRANSPARENT })

const roundedTile = side => {
  const shape = `<svg width="${side}" height="${side}"><rect width="100%" height="100%" rx="22.5%"/></svg>`
  return sharp(drawing)
    .resize(side)
    .composite([{ input: Buffer.from(shape), blend: 'dest-in' }])
}

const centre = async (image, side) =>
  sharp({ create: { width: side, height: side, channels: 4, background: TRANSPARENT } }).composite([
    { input: await image.png().toBuffer() },
  ])

const save = async (image, path) => {
  await mkdir(dirname(path), { recursive: true })
  await image.png({ compressionLevel: 9 }).toFile(path)
}

/** Sides are in dp. The adaptive icon's mark has to stay inside a circle 66 across. */
const ANDROID_IMAGES = [
  { kind: 'mipmap', name: 'ic_launcher', draw: roundedTile, side: 44, canvas: 48 },
  { kind: 'mipmap', name: 'ic_launcher_foreground', draw: mark, side: 48, canvas: 108 },
  { kind: 'drawable', name: 'ic_notification', draw: mark, side: 22, canvas: 24 },
  {
    kind: 'drawable',
    name: 'bootsplash_logo',
    draw: roundedTile,
    side: SPLASH_LOGO_SIDE,
    canvas: 288,
  },
]

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  for (const { kind, name, draw, side, canvas } of ANDROID_IMAGES) {
    const image = await centre(draw(side * scale), canvas * scale)
    await save(image, join(ANDROID_RES, `${kind}-${density}`, `${name}.png`))
  }
}

// Xcode derives every size from this one, and the App Store refuses an alpha channel.
await save(
  sharp(drawing).resize(1024).removeAlpha(),
  join(IOS_ASSETS, 'AppIcon.appiconset/icon.png'),
)

for (const scale of IOS_SCALES) {
  const path = join(IOS_ASSETS, `BootSplashLogo.imageset/logo@${scale}x.png`)
  await save(roundedTile(SPLASH_LOGO_SIDE * scale), path)
}
