import { ControlPanel } from './ControlPanel';
import { renderRoot } from './renderRoot';

const appUrl = new URL(location.href);
appUrl.searchParams.delete('controls');

renderRoot(
  <main className="workbench">
    <iframe title="Tsumoru" src={appUrl.href} />
    <ControlPanel />
  </main>,
);
