export { usePhotoDraft } from './model/usePhotoDraft'
export { CropPhoto } from './ui/CropPhoto'
export { PhotoField } from './ui/PhotoField'
