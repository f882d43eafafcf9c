import { createRoot } from 'react-dom/client';
import { takesTaps } from '../src/components/ui/tapGuard';
import Gallery from './gallery/Gallery';
import { fontsLoaded, launch } from './launch';
import Panel from './panel/Panel';
import { createBrowserPhone } from './phone/browserPhone';

const mount = (id, element) =>
  createRoot(document.getElementById(id)).render(element);

if (location.search === '?gallery') {
  document.body.className = 'gallery';
  mount('app', <Gallery />);
} else {
  const { device, phone } = createBrowserPhone();
  Object.assign(window, { phone, takesTaps });
  fontsLoaded.then(() => launch(device));
  if (document.getElementById('panel').checkVisibility()) {
    mount('panel', <Panel phone={phone} />);
  }
}
