import { fillEmptyStorage } from '../sample/fillEmptyStorage';
import { browserServices } from './services';

/** Handles `?sample=<logs>&plans=<items>&rules=<rules>&tests=<tests>&seed=<seed>`. */
export async function loadRequestedSample(): Promise<void> {
  const query = new URLSearchParams(location.search);
  if (!query.has('sample')) return;
  await fillEmptyStorage(browserServices, {
    seed: Number(query.get('seed') ?? 1),
    logCount: Number(query.get('sample')),
    planCount: Number(query.get('plans') ?? 42),
    ruleCount: Number(query.get('rules') ?? 0),
    testCount: Number(query.get('tests') ?? 9),
    language: navigator.language.startsWith('ja') ? 'ja' : 'en',
  });
  // A reload is then an ordinary launch.
  history.replaceState(null, '', location.pathname);
}
