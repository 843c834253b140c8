import {faFilm} from '@fortawesome/free-solid-svg-icons/faFilm';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {FilePreview} from '../detail/FilePreview';

/** @type {import('./index').TypeView} */
export const videoView = {icon: faFilm, badgeIcon: faPlay, Preview: FilePreview};
