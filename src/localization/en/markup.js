import {formatCount} from 'localization/format';

export default {
  deleted: count => `${formatCount(count, 'marking')} deleted.`,
  loadFailed: 'Your markings could not be read.',
  saveFailed: 'Your latest markings or notes could not be saved.',
};
