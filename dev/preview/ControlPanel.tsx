import {useState, useSyncExternalStore} from 'react';

import {PrinterPanel} from '../printer/PrinterPanel';
import {SAMPLE_PINS} from '../sampleStall/staff';
import type {PreviewHandle} from './previewHandle';

const SWITCH_LABELS = [
  ['isOffline', 'Offline'],
  ['isRefusing', 'Refuse pushed rows'],
  ['isStorageBroken', 'Storage fails'],
  ['areReadsStalled', 'Storage reads stall'],
  ['isPhotoAccessDenied', 'Deny camera and gallery'],
  ['isTextLarge', 'Text at 130%'],
] as const;

const DELAYS_MS = [0, 1000, 4000, 12_000];

type PanelProps = {handle: PreviewHandle};

function createLink(name: string, value: string): string {
  const query = new URLSearchParams(location.search);
  query.set(name, value);
  return `?${query}`;
}

function TestLogin({handle}: PanelProps) {
  const [isOpening, setIsOpening] = useState(false);
  const [failure, setFailure] = useState('');
  const {email, code} = useSyncExternalStore(
    handle.latestMail.subscribe,
    handle.latestMail.getState,
  );
  // The sample ends on the day that it is created, so each day has an account of its own.
  const sampleEmail = `sample-${new Date().toLocaleDateString('sv')}@example.com`;
  const pins = Object.entries(SAMPLE_PINS).map(([name, pin]) => `${name} ${pin}`);

  async function openSampleStall() {
    setIsOpening(true);
    setFailure('');
    await handle.openSampleStall(sampleEmail).catch(error => setFailure(String(error)));
    setIsOpening(false);
  }

  return (
    <>
      <section>
        <h2>Test login</h2>
        <button disabled={isOpening} onClick={openSampleStall}>
          {isOpening ? 'Opening…' : 'Open the sample stall'}
        </button>
        <p>{failure || `A month of sales. PINs: ${pins.join(', ')}.`}</p>
      </section>
      <section>
        <h2>Latest emailed code</h2>
        {code && <output>{code}</output>}
        <p>{email ?? 'Sign in with any address. No mail is sent.'}</p>
      </section>
    </>
  );
}

function Switches({handle: {switches, services}}: PanelProps) {
  const state = useSyncExternalStore(switches.subscribe, switches.getState);
  const isFakeServer = services.serverUrl.endsWith('/fake');
  return (
    <section>
      <h2>{isFakeServer ? 'Fake server' : 'Go server'}</h2>
      {SWITCH_LABELS.map(([name, label]) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={state[name]}
            onChange={event => switches.setState({[name]: event.target.checked})}
          />
        </label>
      ))}
      <label>
        Delay
        <select
          value={state.delayMs}
          onChange={event => switches.setState({delayMs: Number(event.target.value)})}>
          {DELAYS_MS.map(delayMs => (
            <option key={delayMs} value={delayMs}>
              {delayMs / 1000} s
            </option>
          ))}
        </select>
      </label>
      <p>
        <a href={createLink('server', isFakeServer ? 'go' : 'fake')}>
          Use the {isFakeServer ? 'Go' : 'fake'} server
        </a>
        {' · '}
        <a href={createLink('device', 'Second phone')} target="_blank" rel="noreferrer">
          Open a second phone
        </a>
      </p>
    </section>
  );
}

export function ControlPanel({handle}: PanelProps) {
  return (
    <>
      <TestLogin handle={handle} />
      <Switches handle={handle} />
      <section>
        <h2>Printer</h2>
        <PrinterPanel printer={handle.services.printer} />
      </section>
    </>
  );
}
