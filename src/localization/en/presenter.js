import {formatCount} from '../format';

export default {
  present: 'Present',
  stop: 'Stop',
  stopPresenting: 'Stop presenting',
  sees: pageName => `The tribunal sees ${pageName}`,
  wouldSee: pageName => `Rehearsal: the tribunal would see ${pageName}`,
  blankScreen: 'a blank screen',
  loading: status => `Loading. ${status}`,
  onHold: status => `On hold. ${status}`,
  paused: status => `Paused. ${status}`,
  disconnected:
    'Display disconnected. Presenting is paused until you connect it again.',
  hold: 'Hold',
  blank: 'Blank',
  resume: 'Resume',
  showThisPage: 'Show this page',
  showAgain: pageName => `Show ${pageName}`,
  presentOnDisplay: 'Present on the display',
  endCallOut: 'End call-out',
  hiddenMarkings: count => `${formatCount(count, 'marking')} hidden`,
  colleaguesMarkings: 'Colleagues’ hidden markings',
  revealOwn: count => `Reveal ${formatCount(count, 'marking')} of mine`,
  revealColleagues: count =>
    `Reveal ${formatCount(count, 'marking')} by colleagues`,
  hideAgain: 'Hide again',
  renderFailed:
    'That page could not be drawn on the display, so the display is blank.',
  stopBeforeLeaving: 'Tap Stop to end the presentation before you go back.',
  rehearsalPreview: 'What the tribunal would see',

  connectTitle: 'Connect the tribunal’s display',
  connectMessage:
    'Adduce keeps the display black until you present, and then shows only the page.',
  wiredTitle: 'With a cable',
  wired:
    'Plug the display into the USB-C port, directly or with an HDMI adapter.',
  wirelessTitle: 'Without a cable',
  wireless: {
    ios: 'Open Control Centre, tap Screen Mirroring and choose the display.',
    android:
      'Open Quick Settings, tap Cast or Smart View and choose the display.',
  },
  mirroringAdvice:
    'Stay in Adduce while it is connected: other apps may be mirrored.',
  displayReady: name => `${name} is connected.`,
  rehearse: 'Rehearse on this tablet',

  shownToday: 'Shown today',
  loadingLog: 'Reading today’s log',
  emptyLogTitle: 'Nothing shown yet',
  emptyLog: 'Pages that you present are listed here.',
  copyLog: 'Copy list',
  briefCitation: (title, page) => `${title}, p. ${page}`,
  logCopied: 'List of citations copied',
  logReadFailed: 'Shown today could not be read.',
  logWriteFailed: 'That page was not recorded in Shown today.',
};
