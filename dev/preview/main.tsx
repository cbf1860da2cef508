import {createRoot} from 'react-dom/client';

import {Phone} from './Phone';
import {createPreviewHandle} from './previewHandle';
import {Workbench} from './Workbench';

const MAX_TABLET_WIDTH = 1100;

const root = createRoot(document.getElementById('root') as HTMLElement);

if (window.innerWidth > MAX_TABLET_WIDTH) {
  root.render(<Workbench />);
} else {
  window.awning = createPreviewHandle(new URLSearchParams(location.search));
  void window.awning.runtime.start();
  root.render(<Phone handle={window.awning} />);
}
