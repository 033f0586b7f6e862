export { ZoomablePhoto } from './ui/ZoomablePhoto'
