/** Route tests resolve axios to its React Native build, which has no adapter for Node's sockets. */
export function loadNodeHttpAdapter() {
  return jest.requireActual('axios/dist/node/axios.cjs').getAdapter('http');
}
