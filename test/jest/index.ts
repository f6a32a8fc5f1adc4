export { createTestDevice, pickDateTime } from './device';
export { setNetworkCondition } from './network';
export { renderApp } from './renderApp';
