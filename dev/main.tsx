import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import {createAppStore} from '../src/redux/store';
import {DevPanel} from './DevPanel';
import {createPreviewActions} from './previewActions';
import {createPreviewServices} from './standIns/createPreviewServices';

const WIDE_WINDOW_QUERY = '(min-width: 900px) and (min-height: 520px)';

function getElement(ownerDocument: Document, id: string): HTMLElement {
  const element = ownerDocument.getElementById(id);
  if (!element) {
    throw new Error(`No element has id "${id}"`);
  }
  return element;
}

/** The frame loads this page again, so the app's window and modals are phone-sized. */
function renderPhoneFrame() {
  createRoot(getElement(document, 'root')).render(
    <div className="desk">
      <iframe
        className="phone"
        title="Moonlull"
        src={location.href}
        allow="microphone; autoplay"
      />
      <aside id="panel" />
    </div>,
  );
}

function renderApp() {
  const services = createPreviewServices();
  const store = createAppStore(services);
  const actions = createPreviewActions(services, store);
  createRoot(getElement(document, 'root')).render(
    <App services={services} store={store} />,
  );

  // The end-to-end tests and the benchmark reach the stand-ins through this.
  Object.assign(window, {preview: {services, store, actions}});

  if (window.frameElement) {
    const panel = document.createElement('div');
    getElement(window.parent.document, 'panel').replaceChildren(panel);
    createRoot(panel).render(
      <DevPanel services={services} actions={actions} />,
    );
  }
}

if (!window.frameElement && matchMedia(WIDE_WINDOW_QUERY).matches) {
  renderPhoneFrame();
} else {
  renderApp();
}
