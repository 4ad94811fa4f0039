import { createRoot } from 'react-dom/client';
import App from '../../App';
import { createAppContext } from '../../src/store/createAppContext';
import type { PreviewInfo } from '../previewInfo';
import { createBrowserServices } from './createBrowserServices';
import './fonts.css';
import { PreviewPanel } from './panel/PreviewPanel';
import './phone.css';
import { createDriveSimulator } from './simulator/driveSimulator';
import { SimulatorSection } from './simulator/SimulatorSection';
import { createPreviewDevice } from './standIns/previewDevice';

const info = (await (await fetch('/preview/info')).json()) as PreviewInfo;
// The map rasterizes each glyph once, so the fonts must be loaded before it draws a label.
await Promise.all([...document.fonts].map(font => font.load()));

const device = createPreviewDevice(info.startPosition, info.storageName);
const context = createAppContext(createBrowserServices(info, device));
const simulator = createDriveSimulator(device, context.trip);

// Journeys control the simulated phone through this object.
Object.assign(window, { preview: { device, simulator } });

createRoot(document.getElementById('phone')!).render(<App context={context} />);
// The panel is in index.html, which frames this page.
const panelElement = window.parent.document.getElementById('panel');
if (panelElement) {
  createRoot(panelElement).render(
    <PreviewPanel info={info} device={device}>
      <SimulatorSection simulator={simulator} device={device} />
    </PreviewPanel>,
  );
}
