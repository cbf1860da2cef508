import type {AxiosAdapter} from 'axios';
import type {ComponentType} from 'react';

export type Unsubscribe = () => void;

/** A key-value database. `setMany` is atomic. Reads and removals take at most 999 keys. */
export interface KeyValueDatabase {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

export interface Clock {
  /** Returns milliseconds since the Unix epoch. The value can be wrong, and can jump. */
  getTimeMs(): number;
  /** Returns the local offset east of UTC: 420 in Jakarta. */
  getUtcOffsetMinutes(): number;
  /** Calls `callback` once after `delayMs`, and returns a function that cancels the call. */
  schedule(callback: () => void, delayMs: number): Unsubscribe;
}

export interface RandomSource {
  createUuid(): string;
  /** Returns a number in [0, 1). */
  getFraction(): number;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribeToForeground(listener: () => void): Unsubscribe;
}

/** Android's back button or gesture. iOS has none. */
export interface BackButton {
  /** Calls `listener` in place of the navigator's own handler. */
  intercept(listener: () => void): Unsubscribe;
}

export interface SocketOptions {
  url: string;
  protocols: string[];
  onMessage(text: string): void;
  onClose(): void;
}

export interface DeviceInfo {
  /** Returns the BCP 47 tag of the phone's first locale, such as `id-ID`. */
  getLocale(): string;
  /** Returns the ISO 4217 code of the phone's region. */
  getCurrency(): string;
  /** Returns a name that lets the owner tell phones apart, such as the model. */
  getName(): string;
}

export interface Photo {
  contentType: 'image/jpeg' | 'image/png';
  base64: string;
}

export type PhotoSource = 'camera' | 'gallery';

export type PhotoPickResult =
  {status: 'picked'; photo: Photo} | {status: 'cancelled' | 'denied' | 'unavailable'};

export interface PhotoPicker {
  /** Returns a photo resized so that neither side exceeds `maxSidePixels`. */
  pick(source: PhotoSource, maxSidePixels: number): Promise<PhotoPickResult>;
}

/** The photo files of one account, kept across restarts. */
export interface PhotoFiles {
  write(photoId: string, photo: Photo): Promise<void>;
  read(photoId: string): Promise<Photo | undefined>;
  /** Returns a URI for `Image`, or undefined when the phone does not hold the photo. */
  findUri(photoId: string): Promise<string | undefined>;
  clear(): Promise<void>;
}

export type DocumentPickResult =
  {status: 'picked'; fileName: string; base64: string} | {status: 'cancelled' | 'tooLarge'};

export interface DocumentPicker {
  /** Lets the user choose a CSV, text or .xlsx file of at most `maxByteCount` bytes. */
  pickSpreadsheet(maxByteCount: number): Promise<DocumentPickResult>;
}

export interface SharedFile {
  fileName: string;
  contentType: string;
  base64: string;
}

/** The system share sheet. Dismissing the sheet resolves normally. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface TextClipboard {
  setText(text: string): void;
  getText(): Promise<string>;
}

export interface PdfRenderer {
  /** Returns the PDF as base64. */
  renderHtml(page: {html: string; widthPoints: number; heightPoints: number}): Promise<string>;
}

export interface PairedPrinter {
  address: string;
  name: string;
}

export type PrinterAccess = 'granted' | 'denied' | 'bluetoothOff' | 'unsupported';

/** A byte stream to a Bluetooth receipt printer. `connect` and `write` may never settle. */
export interface PrinterPort {
  /** Asks the user for the Bluetooth permission if it is missing. */
  requestAccess(): Promise<PrinterAccess>;
  /** Opens the system's page for pairing devices, or for this app's permissions. */
  openSettings(page: 'bluetooth' | 'permissions'): Promise<void>;
  listPaired(): Promise<PairedPrinter[]>;
  connect(address: string): Promise<void>;
  write(address: string, bytes: Uint8Array): Promise<void>;
  disconnect(address: string): Promise<void>;
}

/** Dates are `YYYY-MM-DD`. The picker is open for as long as it is mounted. */
export interface DatePickerProps {
  date: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect(date: string): void;
  onCancel(): void;
}

/** What storage and sync need. It has no dependency on React Native, so it also runs in Node. */
export interface CoreServices {
  serverUrl: string;
  httpAdapter: AxiosAdapter;
  /** Opens a WebSocket, and returns a function that closes it without calling `onClose`. */
  openSocket(options: SocketOptions): Unsubscribe;
  openDatabase(name: string): KeyValueDatabase;
  openPhotoFiles(accountId: string): PhotoFiles;
  clock: Clock;
  random: RandomSource;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  device: DeviceInfo;
}

/** Everything that the app takes from the phone. `index.js` supplies the native implementations. */
export interface Services extends CoreServices {
  backButton: BackButton;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  clipboard: TextClipboard;
  pdfRenderer: PdfRenderer;
  printer: PrinterPort;
  DatePicker: ComponentType<DatePickerProps>;
}
