import { App } from '../../mobile/App';
import { useControls } from './controlsStore';
import { NotificationTray } from './NotificationTray';
import { renderRoot } from './renderRoot';
import { browserServices } from './services';

const query = new URLSearchParams(location.search);
if (query.has('sample')) {
  const { fillEmptyStorage } = await import('../sample/fillEmptyStorage');
  await fillEmptyStorage(browserServices, {
    seed: Number(query.get('seed') ?? 1),
    logCount: Number(query.get('sample')),
    planCount: Number(query.get('plans') ?? 42),
    testCount: Number(query.get('tests') ?? 9),
    language: navigator.language.startsWith('ja') ? 'ja' : 'en',
  });
}

// Browser tests seed and inspect the stored values through this.
Object.assign(window, { previewStorage: browserServices.storage });

// On a phone these settings change outside the app, which then returns to the foreground.
useControls.subscribe(() => document.dispatchEvent(new Event('visibilitychange')));

renderRoot(
  <>
    <App services={browserServices} />
    <NotificationTray />
  </>,
);
