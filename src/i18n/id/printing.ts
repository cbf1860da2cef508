import type {printing as english} from '../en/printing';
import {common} from './common';

export const printing: typeof english = {
  receipt: {
    ...common.methods,
    order: common.orderNumber,
    cashier: 'Kasir {{name}}',
    copy: 'SALINAN',
    voided: 'DIBATALKAN',
    kitchen: 'DAPUR',
    subtotal: 'Subtotal',
    discount: 'Diskon',
    total: 'Total',
    change: 'Kembalian',
    owedBy: 'Kasbon {{name}}',
    dueOn: 'Jatuh tempo {{date}}',
    testPage: 'Halaman tes',
    testWidth: 'Lebar kertas',
    testAdvice: 'Tiap garis putus-putus harus pas satu baris. Jika tidak, pilih lebar yang lain.',
  },
  sent: 'Terkirim ke printer',
  pdfFailed: 'PDF tidak bisa dibuat. Silakan coba lagi.',
  status: {
    printing: 'Mencetak di {{name}}…',
    ready: 'Dicetak di {{name}}',
    failed: 'Gagal mencetak di {{name}}',
    noPrinter: 'Belum ada printer. Cetak membuka PDF.',
    openSettings: 'Pengaturan printer',
  },
  failure: {
    title: '{{name}} tidak tercetak',
    unreachable: 'Printer menyala dan dekat?',
    interrupted: 'Cetakan terhenti. Periksa kertas.',
    bluetoothOff: 'Nyalakan Bluetooth di HP ini.',
    denied: 'Izin Bluetooth belum diberikan.',
    unsupported: 'HP ini tidak mendukung printer.',
    printAgain: 'Cetak lagi',
    sharePdf: 'Bagikan PDF',
  },
  settings: {
    title: 'Printer',
    subtitle: 'Hanya untuk HP ini',
    pairedDevices: 'Perangkat tersambung',
    noPrinter: 'Tanpa printer',
    noPrinterHint: 'Cetak membuka PDF',
    notPaired: 'Tidak lagi tersambung ke HP ini',
    pairAnother: 'Sambungkan printer',
    pairAnotherHint: 'Membuka pengaturan Bluetooth',
    paperWidth: 'Lebar kertas',
    narrowPaper: 'Printer saku',
    widePaper: 'Printer meja',
    printAutomatically: 'Cetak otomatis',
    printAutomaticallyHint: 'Setelah tiap pembayaran',
    testPrint: 'Tes cetak',
    stopUsing: 'Berhenti memakai {{name}}',
    saveFailed: 'Pengaturan tidak bisa disimpan. Silakan coba lagi.',
    listFailed: 'Daftar perangkat tidak bisa dimuat.',
    openFailed: 'Pengaturan HP tidak bisa dibuka.',
    empty: {
      title: 'Belum ada printer',
      message:
        'Nyalakan printer, lalu sambungkan di pengaturan Bluetooth HP. PIN-nya biasanya 0000 atau 1234.',
      action: 'Buka pengaturan Bluetooth',
    },
    bluetoothOff: {
      title: 'Bluetooth mati',
      message: 'Nyalakan untuk melihat printer Anda.',
      action: 'Buka pengaturan Bluetooth',
    },
    denied: {
      title: 'Izinkan Bluetooth',
      message:
        'Awning perlu izin Perangkat di sekitar untuk menjangkau printer. Sementara itu, Cetak membuka PDF.',
      action: 'Buka izin aplikasi',
    },
    unsupported: {
      title: 'Cetak dari PDF',
      message:
        'HP ini tidak bisa memakai printer struk Bluetooth. Cetak membuka struk sebagai PDF, yang bisa Anda cetak atau kirim.',
      action: 'Coba halaman tes',
    },
  },
};
