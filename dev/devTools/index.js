import {createRoot} from 'react-dom/client';
import {DevTools} from './DevTools.js';

createRoot(document.getElementById('root')).render(<DevTools apiUrl={window.previewConfig.apiUrl} />);
