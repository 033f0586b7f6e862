import sharp from 'sharp'

/** Red and green above, blue and yellow below. */
export const quarters = (width, height) =>
  sharp(
    Buffer.from(`<svg width="${width}" height="${height}" viewBox="0 0 2 2" preserveAspectRatio="none">
      <path d="M0 0h1v1H0z" fill="#f00"/><path d="M1 0h1v1H1z" fill="#0f0"/>
      <path d="M0 1h1v1H0z" fill="#00f"/><path d="M1 1h1v1H1z" fill="#ff0"/>
    </svg>`),
  )

const COLOURS = { '100': 'red', '010': 'green', '001': 'blue', '110': 'yellow' }

/** The colours just inside a square picture's corners, in reading order. */
export const cornerColours = async jpeg => {
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true })
  const edges = [3, info.width - 4]
  return edges.flatMap(y =>
    edges.map(x => {
      const start = (y * info.width + x) * info.channels
      return COLOURS[
        [...data.subarray(start, start + 3)].map(level => Number(level > 127)).join('')
      ]
    }),
  )
}
