export { default as common } from './common.json';
export { default as form } from './form.json';
export { default as format } from './format.json';
export { default as shell } from './shell.json';
export { default as errors } from './errors.json';
export { default as refusals } from './refusals';
