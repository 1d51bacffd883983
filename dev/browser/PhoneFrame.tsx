import { ControlPanel } from './ControlPanel';

export function PhoneFrame() {
  const appUrl = new URL(location.href);
  appUrl.searchParams.delete('controls');
  return (
    <main className="workbench">
      <iframe title="Tsumoru" src={appUrl.href} />
      <ControlPanel />
    </main>
  );
}
