export {WebPagePreview} from './WebPagePreview';
export {WebPageSettings} from './WebPageSettings';
