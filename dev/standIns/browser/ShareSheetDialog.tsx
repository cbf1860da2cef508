import {useSyncExternalStore} from 'react';
import {createPortal} from 'react-dom';

import type {RecordingShareSheet} from '../shareSheet';

/** Shows the latest shared item in place of the system share sheet. It leaves the app usable. */
export function ShareSheetDialog({shareSheet}: {shareSheet: RecordingShareSheet}) {
  const {visibleItem} = useSyncExternalStore(shareSheet.subscribe, shareSheet.getState);
  if (visibleItem === undefined) {
    return null;
  }
  return createPortal(
    <section aria-label="Share sheet" className="share-sheet">
      <header>
        <strong>Share sheet</strong>
        <button onClick={() => shareSheet.setState({visibleItem: undefined})}>Dismiss</button>
      </header>
      {typeof visibleItem === 'string' ? (
        <pre>{visibleItem}</pre>
      ) : (
        <a
          download={visibleItem.fileName}
          href={`data:${visibleItem.contentType};base64,${visibleItem.base64}`}>
          {visibleItem.fileName}
        </a>
      )}
    </section>,
    document.body,
  );
}
