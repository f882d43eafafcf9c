import { createRoot } from 'react-dom/client';
import { takesTaps } from '../src/components/ui/tapGuard';
import { DisplayProvider } from '../src/context/display';
import Gallery from './gallery/Gallery';
import { fontsLoaded, launch } from './launch';
import Panel from './panel/Panel';
import { createBrowserPhone } from './phone/browserPhone';

const mount = (id, element) =>
  createRoot(document.getElementById(id)).render(element);

const start = () => {
  const { device, phone } = createBrowserPhone();
  window.phone = phone;
  return fontsLoaded.then(() => {
    launch(device);
  });
};

if (location.search === '?gallery') {
  document.body.className = 'gallery';
  mount('app', <Gallery />);
} else {
  Object.assign(window, { relaunch: start, takesTaps });
  start();
  if (document.getElementById('panel').checkVisibility()) {
    mount(
      'panel',
      <DisplayProvider>
        <Panel phone={window.phone} />
      </DisplayProvider>,
    );
  }
}
