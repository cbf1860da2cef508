import {type CSSProperties, useSyncExternalStore} from 'react';
import type {PrinterAccess} from '../../src/services/types';
import type {Paper, PrinterFault, StandInPrinter} from './createStandInPrinter';

const ACCESS_LABELS: Record<PrinterAccess, string> = {
  granted: 'Allowed',
  denied: 'Denied',
  bluetoothOff: 'Off',
  unsupported: 'Unsupported (iPhone)',
};

const FAULT_LABELS: Record<PrinterFault, string> = {
  none: 'None',
  unreachable: 'Out of range',
  writeThrows: 'Write throws',
  writeHangs: 'Write never returns',
};

interface SelectProps<Value extends string> {
  label: string;
  value: Value;
  optionLabels: Record<Value, string>;
  onChange(value: Value): void;
}

function Select<Value extends string>({label, value, optionLabels, onChange}: SelectProps<Value>) {
  return (
    <label style={styles.select}>
      {label}
      <select value={value} onChange={event => onChange(event.target.value as Value)}>
        {Object.entries<string>(optionLabels).map(([option, optionLabel]) => (
          <option key={option} value={option}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

function PaperView({paper}: {paper: Paper}) {
  return (
    <div data-testid="printed-paper" style={{...styles.paper, width: `${paper.columnCount}ch`}}>
      {paper.lines.map((line, index) => {
        const lineStyle: CSSProperties = {
          height: `${1.25 * line.heightScale}em`,
          fontWeight: line.isBold ? 700 : 400,
          textAlign: line.isCentered ? 'center' : 'left',
          transform: `scale(${line.widthScale}, ${line.heightScale})`,
          transformOrigin: 'top',
        };
        return (
          <div key={index} style={lineStyle}>
            {line.text}
          </div>
        );
      })}
    </div>
  );
}

/** The stand-in printer's switches and its latest paper, for the preview's side panel. */
export function PrinterPanel({printer}: {printer: StandInPrinter}) {
  const {access, fault, papers} = useSyncExternalStore(printer.subscribe, printer.getState);
  const latestPaper = papers.at(-1);
  return (
    <div style={styles.panel}>
      <Select
        label="Bluetooth"
        value={access}
        optionLabels={ACCESS_LABELS}
        onChange={value => printer.setState({access: value})}
      />
      <Select
        label="Printer fault"
        value={fault}
        optionLabels={FAULT_LABELS}
        onChange={value => printer.setState({fault: value})}
      />
      {latestPaper ? <PaperView paper={latestPaper} /> : 'Nothing has been printed.'}
    </div>
  );
}

const styles = {
  panel: {display: 'grid', gap: 8},
  select: {display: 'flex', justifyContent: 'space-between', gap: 12},
  paper: {
    boxSizing: 'content-box',
    justifySelf: 'center',
    overflow: 'hidden',
    padding: '16px 10px 28px',
    background: '#FFFEF9',
    color: '#1C1917',
    boxShadow: '0 1px 6px #0F172A33',
    font: '10px/1.25 ui-monospace, monospace',
    whiteSpace: 'pre',
  },
} satisfies Record<string, CSSProperties>;
