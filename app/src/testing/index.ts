export { all, entriesFrom, run } from '../../../core/src/journal/testing/builders';
export * from './actions';
export { healthData } from './fakes/health-data';
export { keychain } from './fakes/keychain';
export { network } from './fakes/network';
export { notificationCentre } from './fakes/notify-kit';
export { storage } from './fakes/storage';
export { system } from './fakes/system';
export * from './render-app';
