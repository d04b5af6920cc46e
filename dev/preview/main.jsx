// Entry point of the browser preview.
import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {listDevActions} from '../devActions';
import {createDevServices} from '../devServices';
import {renderActionPanel} from './actionPanel';
import {createPreviewServices} from './previewServices';

const {services, controls} = createDevServices({
  platformServices: createPreviewServices({apiUrl: '/api'}),
  devServerUrl: window.location.origin,
});

createRoot(document.getElementById('root')).render(<App services={services} />);

// app.html also opens on its own, without the panel of index.html around it.
if (window.parent !== window) {
  renderActionPanel(window.parent.document, listDevActions(controls));
}
