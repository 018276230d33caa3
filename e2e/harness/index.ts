export { expect } from '@playwright/test';
export { createAccount, createEmailAddress, receiveCode, signIn, type Account } from './accounts';
export { closeSheet, getButton } from './controls';
export type { Device } from './Device';
export { API_URL, MAIL_URL } from './environment.mts';
export { test } from './fixtures';
export { drag, longPress, swipe, swipeFromEdge } from './gestures';
export { saveScreenshot } from './saveScreenshot';
export { addVirtualAuthenticator } from './virtualAuthenticator';
