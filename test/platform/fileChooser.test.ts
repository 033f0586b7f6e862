const native = { pick: jest.fn(), keepLocalCopy: jest.fn() }

describe.each([
  ['android', 'content://downloads/7', '*/*'],
  ['ios', 'file:///tmp/Inbox/My%20backup.zip', 'public.item'],
])('%s', (system, uri, anyType) => {
  let fileChooser

  beforeAll(() => {
    jest.resetModules()
    const { NativeModules, Platform } = jest.requireActual('react-native')
    Object.assign(Platform, { OS: system, select: options => options[system] ?? options.default })
    NativeModules.RNDocumentPicker = native
    fileChooser = jest.requireActual('@/platform/fileChooser').fileChooser
  })

  beforeEach(() => {
    native.pick.mockReset().mockResolvedValue([{ uri, name: 'My backup.zip', type: null }])
    native.keepLocalCopy
      .mockReset()
      .mockResolvedValue([{ status: 'success', localUri: 'file:///My%20cache/1/chosen-file' }])
  })

  test('offers every type, and gives the name and a plain path to a copy', async () => {
    expect(await fileChooser.choose()).toEqual({
      name: 'My backup.zip',
      path: '/My cache/1/chosen-file',
    })
    expect(native.pick.mock.calls[0][0]).toMatchObject({ mode: 'import', type: [anyType] })
    expect(native.keepLocalCopy).toHaveBeenCalledWith({
      files: [{ uri, fileName: 'chosen-file' }],
      destination: 'cachesDirectory',
    })
  })

  test('a file without a name goes by that of its copy', async () => {
    native.pick.mockResolvedValue([{ uri, name: null, type: null }])
    expect(await fileChooser.choose()).toMatchObject({ name: 'chosen-file' })
  })

  test('cancelling gives null', async () => {
    native.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' })
    expect(await fileChooser.choose()).toBeNull()
  })

  test.each(['ASYNC_OP_IN_PROGRESS', 'UNABLE_TO_OPEN_FILE_TYPE', 'NULL_PRESENTER'])(
    '%s rejects',
    async code => {
      native.pick.mockRejectedValue({ code })
      await expect(fileChooser.choose()).rejects.toEqual({ code })
    },
  )

  test('a copy that resolves with an error rejects', async () => {
    native.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data was copied' }])
    await expect(fileChooser.choose()).rejects.toThrow('No data was copied')
  })
})
