import sharp from 'sharp'
import { expect, test } from './support/app'
import { cornerColours, quarters } from './support/pictures'

const cropAndSave = async (app, picture, adjustFrame?) => {
  await app.start()
  await app.tap('Add')
  await app.fillIn({ name: 'Aspirin' })
  await app.chooseFile('Choose from gallery', 'pack.jpg', await picture.jpeg().toBuffer())
  await adjustFrame?.(() => app.page.getByTestId('crop-frame').boundingBox())
  await app.tap('Use photo')
  await app.tap('Save')
  await app.see('Edit')
  return (await app.storedPhotos())[0]
}

test('a 4000 by 3000 picture becomes its centred square, 1600 wide', async ({ app }) => {
  const photo = await cropAndSave(app, quarters(4000, 3000))
  expect(await sharp(photo).metadata()).toMatchObject({ width: 1600, height: 1600 })
  expect(await cornerColours(photo)).toEqual(['red', 'green', 'blue', 'yellow'])
})

test('the region that was resized and dragged is the one saved', async ({ app }) => {
  const photo = await cropAndSave(app, quarters(1200, 800), async frame => {
    const { x, y, width } = await frame()
    await app.drag({ x: x + width, y: y + width }, -0.6 * width, -0.6 * width)
    await app.drag({ x: x + 0.2 * width, y: y + 0.2 * width }, width, width)
  })
  expect(await cornerColours(photo)).toEqual(Array(4).fill('yellow'))
})

test('the buttons crop as a drag does', async ({ app }) => {
  const photo = await cropAndSave(app, quarters(1000, 1000), async () => {
    for (const button of ['Smaller frame', 'Move up', 'Move right']) {
      await app.control(button).click({ clickCount: 6 })
    }
  })
  expect(await sharp(photo).metadata()).toMatchObject({ width: 400 })
  expect(await cornerColours(photo)).toEqual(Array(4).fill('green'))
})

test('a portrait shot is upright, cropped where the frame was, and has no GPS', async ({ app }) => {
  const shot = quarters(1600, 600)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } })
    .withMetadata({ orientation: 6 })
  const photo = await cropAndSave(app, shot, async frame => {
    const { x, y, width } = await frame()
    await app.drag({ x: x + width / 2, y: y + width / 2 }, 0, -1.2 * width)
  })
  expect(await cornerColours(photo)).toEqual(['blue', 'red', 'blue', 'red'])
  expect((await sharp(photo).metadata()).exif).toBeUndefined()
})

test('a file that is not a picture is refused, and the form is kept', async ({ app }) => {
  await app.start()
  await app.tap('Add')
  await app.fillIn({ name: 'Aspirin' })
  await app.chooseFile('Choose from gallery', 'pack.jpg', 'text')
  await app.see("Couldn't use that picture. Try another one.")
  await expect(app.control('Name', 'textbox')).toHaveValue('Aspirin')
})

test('the photo zooms and pans', async ({ app }) => {
  await app.startWithSample()
  await app.row('Cough syrup').click()
  await app.tap('Zoom photo')
  const stage = app.control('Photo of the package', 'img')
  const box = () => stage.locator('img').boundingBox()
  await stage.dblclick({ delay: 30 })
  await expect.poll(box).toMatchObject({ x: -390, width: 3 * 390 })

  await app.drag({ x: 100, y: 400 }, 200, 0)
  await expect.poll(async () => (await box()).x).toBeGreaterThan(-240)
})
