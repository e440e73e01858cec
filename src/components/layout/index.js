export { BrandHeader, Header } from './Header';
export { MessageView } from './MessageView';
export { Columns, Footer, Screen, ScrollBody, SplitView } from './Screen';
