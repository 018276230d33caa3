export { default as common } from './common.json';
export { default as conversation } from './conversation.json';
export { default as errors } from './errors.json';
export { default as garden } from './garden.json';
export { default as inbox } from './inbox.json';
export { default as signIn } from './signIn.json';
export { default as sync } from './sync.json';
export { default as taskRow } from './taskRow.json';
