export { fillField, pressButton, selectOption, selectTab, toggleCheckbox } from './actions';
export { createTestDevice, pickDateTime } from './device';
export { reconnect, setNetworkCondition } from './network';
export { renderApp } from './renderApp';
