import {createRoot} from 'react-dom/client';
import {PreviewPage} from '../panel/PreviewPage';
import './fonts.css';
import '../panel/panel.css';

createRoot(document.getElementById('root') as HTMLElement).render(<PreviewPage />);
