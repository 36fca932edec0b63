import {formatCount} from '../format';

const formatDays = dayCount => formatCount(dayCount, 'day');

export default {
  types: {
    trial: 'Trial',
    addon: 'Add-on',
    firm: 'Firm licence',
    none: 'No licence',
  },
  /** By the licence's `limit`. */
  ending: {
    trial: dayCount => `Your trial ends in ${formatDays(dayCount)}.`,
    firm: dayCount => `Your firm licence ends in ${formatDays(dayCount)}.`,
    offlineGrace: dayCount =>
      `Go online within ${formatDays(dayCount)}, so that Adduce can check your licence.`,
  },
  ended: {
    trial: 'Your trial has ended.',
    firm: 'Your firm licence has ended.',
    offlineGrace:
      'Your licence has not been checked for 30 days. Go online to check it.',
  },
  firmValidUntil: date => `Your firm licence is valid until ${date}.`,
  addonOwned: 'You own the add-on, which does not expire.',
  readOnly: 'Matters are read-only.',

  options: 'Licence options',
  readOnlyTitle: 'This matter is read-only',
  readOnlyHelp:
    'You can still view, search, present and keep time. Marking up, notes and hearing lists need a licence.',
  addonTitle: 'For yourself',
  addonHelp: 'A single purchase from the app store. It does not expire.',
  buy: 'Buy the add-on',
  restore: 'Restore purchase',
  nothingToRestore: 'This app store account has not bought the add-on.',
  billingFailed: 'The app store did not answer. Try again in a few minutes.',
  addonActive: 'The add-on is active.',
  firmTitle: 'From your firm',
  key: 'Firm licence key',
  keyPlaceholder: 'XXXXX-XXXXX-XXXXX-XXXXX',
  keyMissing: 'Enter the key that your firm gave you.',
  redeem: 'Add licence',
  firmActive: 'Your firm licence is active.',
  saveFailed: 'Your licence could not be saved on this tablet.',

  sampleTitle: 'The sample matter is read-only',
  sampleHelp:
    'You can view, search and present it. To mark up pages, write notes and build hearing lists, open a matter of your own.',
  goToMatters: 'Go to Matters',
  keepReading: 'Keep reading',
};
