import {formatList} from 'domain/formatList';
import {formatCount, formatNumber} from '../format';

const countScans = count => formatCount(count, 'scanned page');

export default {
  reading: 'Reading scanned pages',
  paused: 'Reading paused',
  pauseReasons: {
    battery: 'Scanned pages are read when the battery is at 15% or more.',
    diskFull: 'Free some storage on this tablet to read the scanned pages.',
    error: 'The text could not be saved. Adduce will try again shortly.',
  },
  progress: (count, totalCount) =>
    `${formatNumber(count)} of ${formatNumber(totalCount)}`,
  failedCount: count => `${formatCount(count, 'page')} could not be read`,
  showFailed: 'Show',
  failedHelp:
    'Search does not cover the scanned text of these pages. You can still open, mark and present them.',
  pages: pages =>
    `${pages.length === 1 ? 'Page' : 'Pages'} ${formatList(pages)}`,
  close: 'Close',
  retry: 'Try again',
  clearedCount: count => `${countScans(count)} not searched`,
  read: 'Read',
  settingsTitle: 'Recognised text',
  settingsNoScans: 'This matter has no scanned pages.',
  settingsRead: (count, totalCount) =>
    `${formatNumber(count)} of ${countScans(totalCount)} read on this tablet.`,
  settingsCleared: count =>
    `Cleared. Search does not cover ${countScans(count)}.`,
  clear: 'Clear recognised text',
  readAgain: 'Read scans again',
  confirmTitle: 'Clear recognised text?',
  confirmMessage:
    'Search will not cover the scanned pages of this matter until you choose to read them again. Exhibits, markings and notes stay as they are.',
  confirm: 'Clear',
  cleared: 'Recognised text cleared',
  clearFailed: 'The recognised text could not be cleared.',
  requeueFailed: 'The scanned pages could not be queued.',
  progressFailed: 'The progress of the scanned pages could not be loaded.',
};
