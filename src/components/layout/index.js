export { BrandHeader, Header } from './Header';
export { MessageView } from './MessageView';
export { Columns, DetailView, Footer, Screen, ScrollBody, SplitView } from './Screen';
