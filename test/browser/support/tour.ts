const LONG_NAME =
  'Dexchlorpheniraminemaleatebetamethasone 2 mg/0.25 mg prolonged-release film-coated tablets, '.padEnd(
    100,
    'x',
  )

const MESSY_SHEET = `Our cabinet
Medicine,Qty,Form,Use by,Where,Bought at
Aspirin,20,Tablets,03/04/2028,Kitchen,Market
Arnica gel,2 tubes,Gel,Jan-2028,Bathroom,
Zinc,lots,,31/02/2028,,
`

/**
 * Between them, these walks pass every screen, sheet and dialog, and call `look` at each.
 */
export const TOURS = {
  async 'a fresh install'(app, look) {
    await app.open()
    await app.see('I understand')
    await look('notice')
    await app.tap('I understand')
    await app.see('No medicines yet')
    await look('no medicines')
    await app.goTo('Reminders')
    await look('no reminders')
    await app.goTo('Settings')
    await app.tap(/^Manage locations/)
    await look('no locations')
    await app.page.evaluate(() =>
      window.preview.databaseFile.write([{}], () => new Uint8Array(4096).fill(7)),
    )
    await app.page.reload()
    await app.see("Couldn't open your cabinet")
    await look('database trouble')
  },

  async 'the list'(app, look) {
    await app.startWithSample()
    await look('medicines')
    await app.tap(/^Sort/)
    await look('sort sheet')
    await app.tap('Name', 'radio')
    await app.tap('2 to rebuy')
    await look('to rebuy')
    await app.type('Search', 'paracetemol')
    await look('close matches')
    await app.tap('Clear filters')
    await app.tap('2 expired')
    await app.tap('Select')
    await app.tap('Select all')
    await look('select mode')
    await app.tap('Move')
    await look('move sheet')
    await app.page.keyboard.press('Escape')
    for (const action of ['Thrown away, rebuy', 'Delete']) {
      await app.tap(action)
      await look(`${action} dialog`)
      await app.tap('Cancel')
    }
  },

  async 'the Editor'(app, look) {
    await app.startWithSample()
    await app.tap('Add medicine')
    await look('editor')
    await app.fillIn({ name: 'para', expiry: '03/04/2026', quantity: '1,000' })
    await app.tap('Save')
    await look('editor errors')
    await app.tap('3 April 2026')
    await app.fillIn({ name: LONG_NAME, quantity: '99999' })
    for (const field of ['Type', 'Unit', 'Location', 'Pick expiration date']) {
      await app.tap(new RegExp(`^${field}`))
      await look(`${field} sheet`)
      await app.page.keyboard.press('Escape')
    }
    await app.tap('Pick expiration date')
    await app.tap('Month', 'radio')
    await look('month grid')
    await app.tap('May 2026', 'radio')
    await app.tap('Take photo')
    await app.see('Use photo')
    await look('crop')
    await app.tap('Use photo')
    await app.setSwitches({ camera: false, failNextWrite: true })
    await app.tap('Take photo')
    await look('camera denied')
    await app.tap('Requires prescription', 'switch')
    await app.tap('Opened date and low mark')
    await app.type('Low mark', '5')
    await app.tap('Save')
    await app.see("Couldn't save")
    await look('optional fields')
    await app.tap('Cancel')
    await look('discard dialog')
    await app.tap('Keep editing')
    await app.tap('Save')
    await app.see('Edit')
    await look('long name detail')
    await app.tap('Delete')
    await look('delete dialog')
    await app.tap('Cancel')
    await app.tap('Back')
    await app.row('Dexchlor.*').scrollIntoViewIfNeeded()
    await look('long name row')
  },

  async 'Detail and reminders'(app, look) {
    await app.startWithSample()
    await app.row('Cetirizine 10 mg').click()
    await look('detail')
    await app.tap('Zoom photo')
    await look('zoom')
    await app.tap('Back')
    await app.tap(/^Quantity/)
    await look('quantity dialog')
    await app.tap('Cancel')
    await app.tap('Opened today')
    await app.type('Days after opening', '7')
    await look('days dialog')
    await app.tap('Save')
    await app.see('6 days left')
    await look('opened pack')
    await app.tap('Add reminder')
    await app.type('Label', 'Take the old pack to the pharmacy')
    await look('add reminder')
    await app.tap('Save')
    await app.tap('Add another pack')
    await look('another pack')
    await app.tap('Save')
    await app.tap('Back')
    await app.control('Delete').scrollIntoViewIfNeeded()
    await look('detail end')
    await app.tap('Back')
    await app.goTo('Reminders')
    await look('reminders')
    await app.refuseNotifications()
    await app.see('Open settings')
    await look('reminders denied')
  },

  async Settings(app, look) {
    await app.startWithSample()
    await app.goTo('Settings')
    await look('settings')
    for (const row of ['Expiry warning window', 'Delete all data']) {
      await app.tap(new RegExp(`^${row}`))
      await look(`${row} dialog`)
      await app.tap('Cancel')
    }
    await app.page.evaluate(() => {
      window.preview.services.shareSheet.shareFile = async () => 'unknown'
    })
    await app.tap(/^Export backup/)
    await app.see('Did you save or send the backup?')
    await look('unconfirmed export')
    await app.tap('Yes')
    await app.tap(/^Manage locations/)
    await app.tap('Delete Bathroom')
    await look('locations')
    await app.tap('Rename Fridge')
    await look('rename dialog')
    await app.tap('Cancel')
    await app.tap('Back')
    await app.tap(/^Share a suggestion/)
    await look('suggestion')
    await app.tap('Back')
  },

  async imports(app, look) {
    await app.startWithSample()
    await app.goTo('Settings')
    const backup = await app.download(/^Export backup/)
    await app.chooseFile(/^Import backup/, backup.name, backup.bytes)
    await app.see('Replace all')
    await look('backup preview')
    await app.page.evaluate(() => {
      const { files } = window.preview.services
      const [copy, resumed] = [files.copy, new Promise(resolve => (window.resume = resolve))]
      files.copy = (from, to) => resumed.then(() => copy(from, to))
    })
    await app.tap('Replace all')
    await look('progress')
    await app.page.evaluate(() => window.resume())
    await app.see('12 imported')
    await look('backup summary')
    await app.tap('Done')
    await app.chooseFile(/^Import backup/, 'notes.txt', 'hello')
    await app.see('Not a valid backup')
    await look('bad backup')
    await app.tap('Close')
    await app.chooseFile(/^Import spreadsheet/, 'cabinet.csv', MESSY_SHEET)
    await app.see('Which date is 03/04/2028?')
    await look('sheet question')
    await app.tap('3 April 2028', 'radio')
    await look('sheet preview')
    await app.tap(/^Bought at/)
    await look('column sheet')
    await app.page.keyboard.press('Escape')
    await app.tap('Import')
    await app.see('2 imported')
    await look('sheet summary')
  },
}
