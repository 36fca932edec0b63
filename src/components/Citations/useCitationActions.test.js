import {renderHook} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {ServicesContext} from 'hooks/useServices';
import {createTestStore} from '../../../dev/testing/createTestStore';
import {useRecognizeCitationsAction} from './useCitationActions';

test.each([
  ['ios', 16, false],
  ['ios', 17, true],
  ['android', 12, false],
  ['android', 13, true],
])(
  'on %s %i, Recognise citations is offered: %s',
  async (platform, systemMajorVersion, expected) => {
    const {store} = await createTestStore();
    const services = {device: {platform, systemMajorVersion}};
    const wrapper = ({children}) => (
      <ServicesContext value={services}>
        <Provider store={store}>{children}</Provider>
      </ServicesContext>
    );

    const {result} = await renderHook(useRecognizeCitationsAction, {wrapper});

    expect(result.current !== null).toBe(expected);
  },
);
