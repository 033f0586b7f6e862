import escape from 'lodash-es/escape'
import { encodeJpeg } from '../browser/canvasImageEditor'

export interface PackDesign {
  name: string
  contents: string
  hue: number
  shape: 'box' | 'bottle'
}

export const CAMERA_SAMPLE: PackDesign = {
  name: 'Ibuprofen',
  contents: '20 tablets',
  hue: 350,
  shape: 'box',
}

const words = (text: string, y: number, style: string) =>
  `<text y="${y}" text-anchor="middle" font-family="Arial, sans-serif" ${style}>${escape(text)}</text>`

const SHAPES = {
  box: ({ name, contents, hue }: PackDesign) => `
    <ellipse cx="14" cy="84" rx="132" ry="14" opacity=".16"/>
    <path d="M-112-56l22-18h212l-22 18z" fill="hsl(${hue} 60% 62%)"/>
    <path d="M100-56l22-18V62l-22 20z" fill="hsl(${hue} 55% 32%)"/>
    <rect x="-112" y="-56" width="212" height="138" fill="#fdfdfb"/>
    <path d="M-112-56H100V4Q0 34-112 8z" fill="hsl(${hue} 62% 42%)"/>
    <g transform="translate(-6)">
      ${words(name, -14, 'font-size="29" font-weight="700" fill="#fff"')}
      ${words(contents, 68, 'font-size="14" fill="#444"')}
      <rect x="-22" y="30" width="44" height="17" rx="8.5" fill="hsl(${hue} 60% 84%)"/>
    </g>`,
  bottle: ({ name, contents, hue }: PackDesign) => `
    <ellipse cx="8" cy="120" rx="84" ry="11" opacity=".18"/>
    <path d="M-26-92h52v14q38 10 38 44v140q0 14-14 14H-50q-14 0-14-14V-34q0-34 38-44z" fill="#6b3d16"/>
    <rect x="-32" y="-124" width="64" height="36" rx="5" fill="#fafafa"/>
    <rect x="-64" y="-20" width="128" height="112" fill="#fdfdfb"/>
    <rect x="-64" y="-20" width="128" height="54" fill="hsl(${hue} 62% 40%)"/>
    ${words(name, 14, 'font-size="19" font-weight="700" fill="#fff"')}
    ${words(contents, 68, 'font-size="14" fill="#444"')}`,
}

/** A made-up pack on a table, as a JPEG. */
export const photographPack = async (design: PackDesign, width: number, height = width) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="-150 -150 300 300">
    <rect x="-300" y="-300" width="600" height="600" fill="hsl(${design.hue} 22% 88%)"/>
    <rect x="-300" y="40" width="600" height="300" fill="#d9c3a0"/>
    ${SHAPES[design.shape](design)}
  </svg>`
  const image = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(svg)}` })
  await image.decode()
  const canvas = new OffscreenCanvas(width, height)
  canvas.getContext('2d')?.drawImage(image, 0, 0)
  return encodeJpeg(canvas, 0.8)
}
