export { default as common } from './common.json';
export { default as documents } from './documents.json';
export { default as errors } from './errors.json';
export { default as form } from './form.json';
export { default as format } from './format.json';
export { default as inbox } from './inbox.json';
export { default as refusals } from './refusals';
export { default as shell } from './shell.json';
