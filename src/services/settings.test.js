import AsyncStorage from '@react-native-async-storage/async-storage';
import {describeSettingsContract} from '../../dev/testing/contracts/settings';
import {createSettings} from './settings';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

describeSettingsContract(createSettings);
