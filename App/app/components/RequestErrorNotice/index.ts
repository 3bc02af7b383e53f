export { default } from './RequestErrorNotice';
