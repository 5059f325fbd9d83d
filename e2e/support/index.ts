export { expect } from '@playwright/test';
export { entriesFrom, all, run } from '../../core/src/journal/testing/builders';
export { Api, newEmail, PASSWORD, type Account, type Rows } from './api';
export { expectAccessible, goOffline, setClock, setZone, signIn, submitWelcome } from './browser';
export { test } from './fixtures';
export { expectKeyboardReach, press } from './keyboard';
export { Stack } from './stack';
export { button, checkIn, dial, goTo, heading, rate, saveCheckIn } from './check-in';
