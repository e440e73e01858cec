export { text } from './en';
export { describeError } from './errorText';
