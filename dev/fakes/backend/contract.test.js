import {
  describeLicenceContract,
  describeSignInContract,
} from '../../testing/contracts/backend/accounts';
import {createContractContext} from '../../testing/contracts/backend/context';
import {describeMattersContract} from '../../testing/contracts/backend/matters';
import {describeSyncContract} from '../../testing/contracts/backend/sync';
import {
  createGoServerDriver,
  createInMemoryDriver,
} from '../../testing/serverDrivers';

// The first run compiles the Go server.
const SERVER_BUILD_TIMEOUT = 300000;

describe.each([
  ['the in-memory server', createInMemoryDriver],
  ['the Go server', createGoServerDriver],
])('backend contract on %s', (_, createDriver) => {
  let driver;
  const getContext = () => createContractContext(driver);

  beforeAll(async () => {
    driver = await createDriver();
  }, SERVER_BUILD_TIMEOUT);

  describeSignInContract(getContext);
  describeLicenceContract(getContext);
  describeMattersContract(getContext);
  describeSyncContract(getContext);
});
