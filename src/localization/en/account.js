export default {
  headline: 'The right page, before the tribunal has to wait.',
  introduction:
    'Every exhibit on your tablet. Find it, mark it and present it with no connection.',
  illustration: {
    goTo: 'C-41, 3',
    heading: '3.\u2003Status of sea trials',
    firstParagraph:
      '3.1\u2003The Builder acknowledges receipt of the Buyer’s letter of 2 March 2022 and confirms that the dynamic positioning system was installed in accordance with the revised drawings.',
    beforeHighlight: '3.2\u2003Sea trials were suspended on the second day. ',
    highlight:
      'The port thruster failed to hold station in conditions well within the contractual envelope',
    afterHighlight:
      ', and the class surveyor declined to sign the trial protocol.',
    beforeCircle:
      '3.3\u2003We do not expect to be in a position to tender the Vessel before',
    fromCircle:
      '30 June 2022.  We ask that this be kept from the charterers until the cause has been established.',
  },
  signIn: 'Sign in',
  signInHelp:
    'We’ll e-mail you a one-time code. Your first sign-in starts a 14-day trial.',
  returningHelp: 'We’ll e-mail you a one-time code.',
  email: 'Work e-mail',
  emailPlaceholder: 'name@firm.com',
  sendCode: 'Send code',
  or: 'or',
  trySample: 'Try the sample matter',
  noTracking: 'No ads, analytics or tracking ·',
  previousLicence: (email, status) => `${email}: ${status}`,

  checkEmail: 'Check your e-mail',
  codeHelp: email =>
    `Enter the six-digit code that we sent to ${email}. It is valid for 10 minutes.`,
  code: 'Six-digit code',
  resend: 'Send a new code',
  resendIn: seconds => `You can ask for a new code in ${seconds} s.`,
  codeResent: 'We sent a new code. The earlier one no longer works.',
  changeEmail: 'Use another address',

  firmServer: 'Firm server',
  serverHelp:
    'Adduce signs in to your firm’s own server and downloads matters from it. Your IT team can give you its address.',
  serverAddress: 'Server address',
  serverPlaceholder: 'adduce.yourfirm.com',
  useDefaultServer: 'Use default',
  serverErrors: {
    invalid: 'Enter an address such as adduce.yourfirm.com.',
    insecure: 'The address must start with https://, so that it is secure.',
  },

  /** By ApiError code. */
  errors: {
    invalid_email: 'Enter an e-mail address such as name@firm.com.',
    invalid_code:
      'That code is incorrect or has expired. Check it and try again.',
    too_many_attempts: 'Too many incorrect codes. Send a new code to continue.',
    too_many_requests: 'Too many tries. Try again later.',
    mail_unavailable:
      'The server could not send the e-mail. Try again in a few minutes.',
    invalid_licence_key:
      'That licence key was not recognised. Check it and try again.',
    licence_key_expired:
      'That licence has expired. Ask your firm for a new key.',
    no_seats_available:
      'Every seat of that licence is taken. Ask your firm for another.',
    unauthorized: 'Sign in again first.',
    NETWORK:
      'No connection to the server. Check that this tablet is online, then try again.',
    UNEXPECTED_RESPONSE:
      'The answer did not come from an Adduce server. Check the firm server’s address, and whether this Wi-Fi asks you to log in.',
  },
  serverError: 'The server had a problem. Try again in a few minutes.',

  signInAgain: 'Sign in again',
  signInNeeded:
    'The server needs you to sign in. Your work is safe on this tablet.',
  signInAgainHelp: email =>
    `Downloads, sharing and licence checks wait until you do. We’ll e-mail a one-time code to ${email}.`,

  sampleOfferTitle: 'Keep the sample matter?',
  sampleOffer:
    'It is fictional and read-only. If you keep it, you can delete it from Matters at any time.',
  keepSample: 'Keep it',
  removeSample: 'Remove it',

  restoreFailed: 'Your sign-in could not be read.',
  signInFailed: 'Your sign-in could not be saved.',
  unsavedWork:
    'Some of your work is not saved yet. Save it before you sign out.',
  signOutFailed: 'You could not be signed out.',
  serverSaveFailed: 'The server’s address could not be saved.',
};
