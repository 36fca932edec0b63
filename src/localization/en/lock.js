export default {
  lock: title => `Lock ${title}`,
  unlockPrompt: title => `Unlock ${title}`,
  locked: 'This matter is locked',
  /** By biometry type. */
  unlockHelp: {
    face: 'Unlock it with your face or this tablet’s passcode.',
    fingerprint: 'Unlock it with your fingerprint or this tablet’s passcode.',
  },
  passcodeHelp: 'Unlock it with this tablet’s passcode.',
  unlock: 'Unlock',
  backToMatters: 'Back to Matters',
  switchLabel: 'Lock with fingerprint or face',
  switchHelp:
    'Asked for when the matter opens, and after a minute in the background.',
  notEnrolled:
    'To lock a matter, first set up a fingerprint or face in this tablet’s settings.',
  turnedOn: 'Locked. Open it with your fingerprint, face or passcode.',
  turnedOff: 'The lock is off.',
  /** By ErrorCode. */
  errors: {
    AUTHENTICATION_REJECTED: 'You were not recognised. Nothing has changed.',
    AUTHENTICATION_LOCKED_OUT:
      'Too many tries. Lock this tablet, unlock it with its passcode, then try again.',
    BIOMETRY_NOT_ENROLLED:
      'Set a passcode, fingerprint or face in this tablet’s settings, then try again. The matter is safe.',
  },
  failed:
    'This tablet could not check who you are. Make sure that it has a passcode, then try again. The matter is safe.',
  changeFailed: 'The lock could not be changed.',
};
