import './page.css';
import './declareReactNativeVersion';
import { createRoot } from 'react-dom/client';
import { App } from '../../mobile/App';
import { useControls } from './controlsStore';
import { loadRequestedSample } from './loadRequestedSample';
import { NotificationTray } from './NotificationTray';
import { startDelivery } from './notifications';
import { PhoneFrame } from './PhoneFrame';
import { browserServices } from './services';

const MIN_FRAMED_WIDTH = 700;
const FONT_WEIGHTS = [400, 500, 700];

// A phone's font is there at launch. Without this, the first screen is drawn in a fallback font.
for (const weight of FONT_WEIGHTS) void document.fonts.load(`${weight} 1em Roboto`);

const root = createRoot(document.getElementById('root') as HTMLElement);

// The frame loads this same entry in a phone-sized iframe, where the app itself runs.
if (window.innerWidth >= MIN_FRAMED_WIDTH || new URLSearchParams(location.search).has('controls')) {
  root.render(<PhoneFrame />);
} else {
  // Browser tests seed and inspect the stored values through this.
  Object.assign(window, { previewStorage: browserServices.storage });
  // On a phone these settings change outside the app, which then returns to the foreground.
  useControls.subscribe(() => document.dispatchEvent(new Event('visibilitychange')));
  startDelivery();
  void loadRequestedSample().then(() =>
    root.render(
      <>
        <App services={browserServices} />
        <NotificationTray />
      </>,
    ),
  );
}
