import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { connectToBench, type BenchClient } from './bench-client';

async function loadApp(bench: BenchClient): Promise<ReactElement> {
  const [{ App }, { createDeviceServices }] = await Promise.all([
    import('../../App'),
    import('./device/create-device-services'),
    // A phone has its fonts before the first frame.
    ...Array.from(document.fonts, font => font.load()),
  ]);
  return <App services={createDeviceServices(bench)} />;
}

async function loadBenchPage(bench: BenchClient): Promise<ReactElement> {
  const { BenchPage } = await import('./bench/BenchPage');
  return <BenchPage bench={bench} />;
}

// The bench shows the app in a frame of this same page, with `?app`.
const isAppOnly = new URLSearchParams(location.search).has('app');
const wideWindow = matchMedia('(min-width: 1000px)');
if (!isAppOnly) wideWindow.addEventListener('change', () => location.reload());

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id "root"');
const loadPage = wideWindow.matches && !isAppOnly ? loadBenchPage : loadApp;
void connectToBench()
  .then(loadPage)
  .then(page => createRoot(container).render(page));
