const LF = 0x0a;
const COMMAND_NAMES: Record<number, string> = {0x1b: 'ESC', 0x1c: 'FS', 0x1d: 'GS'};
const DEFAULT_STYLE = {isCentered: false, isBold: false, widthScale: 1, heightScale: 1};

export type PrintedLine = typeof DEFAULT_STYLE & {text: string};

export interface Printout {
  lines: PrintedLine[];
  /** The paper was fed far enough to tear off. */
  isFed: boolean;
  isCut: boolean;
}

/**
 * Returns what a printer with `columnCount` columns prints for `bytes`, one printout for each
 * `ESC @`. Throws on an unknown command or parameter, a byte outside ASCII and an overlong line.
 * A command or line that is still incomplete is ignored, as a printer waits for its other bytes.
 */
export function interpretEscPos(bytes: readonly number[], columnCount: number): Printout[] {
  const printouts: Printout[] = [];
  let style = DEFAULT_STYLE;
  let text = '';

  function getPrintout(): Printout {
    const printout = printouts.at(-1);
    if (!printout) {
      throw new Error('The printer received data before ESC @');
    }
    return printout;
  }

  function initialize() {
    printouts.push({lines: [], isFed: false, isCut: false});
    style = DEFAULT_STYLE;
    text = '';
  }

  function printLine() {
    if (text.length * style.widthScale > columnCount) {
      throw new Error(`The line "${text}" is wider than ${columnCount} columns`);
    }
    getPrintout().lines.push({...style, text});
    text = '';
  }

  const setStyle = (change: Partial<typeof DEFAULT_STYLE>) => {
    style = {...style, ...change};
  };
  const commands: Record<string, () => void> = {
    'ESC @': initialize,
    'FS .': getPrintout,
    'ESC a 0': () => setStyle({isCentered: false}),
    'ESC a 1': () => setStyle({isCentered: true}),
    'ESC E 0': () => setStyle({isBold: false}),
    'ESC E 1': () => setStyle({isBold: true}),
    'GS ! 0': () => setStyle({widthScale: 1, heightScale: 1}),
    'GS ! 1': () => setStyle({widthScale: 1, heightScale: 2}),
    'GS ! 17': () => setStyle({widthScale: 2, heightScale: 2}),
    'ESC d 4': () => Object.assign(getPrintout(), {isFed: true}),
    'GS V 66 0': () => Object.assign(getPrintout(), {isCut: true}),
  };

  let commandParts: string[] = [];
  function readCommandByte(byte: number) {
    commandParts.push(commandParts.length === 1 ? String.fromCharCode(byte) : String(byte));
    const command = commandParts.join(' ');
    const runCommand = commands[command];
    if (runCommand) {
      runCommand();
      commandParts = [];
    } else if (!Object.keys(commands).some(name => name.startsWith(`${command} `))) {
      throw new Error(`Unknown printer command ${command}`);
    }
  }

  for (const byte of bytes) {
    const commandName = COMMAND_NAMES[byte];
    if (commandParts.length > 0) {
      readCommandByte(byte);
    } else if (commandName) {
      commandParts = [commandName];
    } else if (byte === LF) {
      printLine();
    } else if (byte >= 0x20 && byte <= 0x7e) {
      text += String.fromCharCode(byte);
    } else {
      throw new Error(`Unknown printer command 0x${byte.toString(16)}`);
    }
  }
  return printouts;
}

/** Returns the lines as they lie on the paper. Double-width text has a space after each letter. */
export function formatPrintout({lines}: Printout, columnCount: number): string[] {
  return lines.map(({text, isCentered, widthScale}) => {
    const scaledText = Array.from(text, letter => letter.padEnd(widthScale)).join('');
    const indentCount = isCentered ? Math.floor((columnCount - scaledText.length) / 2) : 0;
    return (' '.repeat(indentCount) + scaledText).trimEnd();
  });
}
