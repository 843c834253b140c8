import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {FilePreview} from '../detail/FilePreview';

/** @type {import('./index').TypeView} */
export const imageView = {icon: faImage, Preview: FilePreview};
