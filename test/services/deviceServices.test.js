import '../support/mockNativeModules';
import { deviceServices } from '../../src/services/deviceServices';
import { createFakeServices } from '../support/createFakeServices';

const listFunctionPaths = services =>
  Object.entries(services)
    .flatMap(([name, service]) =>
      typeof service === 'function' ? [name] : Object.keys(service).map(key => `${name}.${key}`),
    )
    .sort();

test("the screen tests' fake services have the same functions as the device's", () => {
  expect(listFunctionPaths(createFakeServices())).toEqual(listFunctionPaths(deviceServices));
});
