import {useState} from 'react';

import {ControlPanel} from './ControlPanel';
import type {PreviewHandle} from './previewHandle';

/** A phone frame beside the controls. The iframe keeps the app's modals inside the frame. */
export function Workbench() {
  const [handle, setHandle] = useState<PreviewHandle>();
  return (
    <main className="workbench">
      <iframe
        title="Phone"
        src={location.href}
        onLoad={event => setHandle(event.currentTarget.contentWindow?.awning)}
      />
      <aside>{handle && <ControlPanel handle={handle} />}</aside>
    </main>
  );
}
