import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {browserServices} from './browserServices';

const options = new URLSearchParams(location.search);
document.body.classList.toggle('full', options.has('full'));

const root = document.getElementById('root')!;
const services = browserServices(root);
if (options.size > 0) {
  const {trialServices} = await import('./trialServices');
  Object.assign(services, await trialServices(options));
}

// A phone has its fonts from the first frame. A page would show blank text.
await Promise.all([...document.fonts].map(font => font.load()));
createRoot(root).render(<App services={services} />);
