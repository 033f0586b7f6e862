export const DISCLAIMER =
  'Medlar is not a medical device. It does not diagnose, treat, cure or prevent any condition. ' +
  'For any health decision, ask a qualified professional, such as a doctor or pharmacist.'

export const LOCAL_DATA_NOTE =
  'All your data stays on this device. There is no account, no advertising and no tracking.'
