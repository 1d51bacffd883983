import './page.css';

const MIN_FRAMED_WIDTH = 700;

// The framed page loads this same entry in a phone-sized iframe, where the app itself runs.
const isFramed =
  window.innerWidth >= MIN_FRAMED_WIDTH || new URLSearchParams(location.search).has('controls');

if (isFramed) {
  await import('./renderFrame');
} else {
  await import('./declareReactNativeVersion');
  await import('./renderApp');
}
