import type {storeSetup as english} from '../en/storeSetup';

export const storeSetup: typeof english = {
  title: 'Siapkan warung Anda',
  message: 'Bisa diubah nanti di Pengaturan.',
  storeName: 'Nama warung',
  storeNamePlaceholder: 'Seperti di spanduk Anda',
  ownerName: 'Nama Anda',
  ownerNameHint: 'Tampil di struk sebagai kasir.',
  receiptFooter: 'Tulisan di bawah struk',
  defaultFooter: 'Terima kasih, sampai jumpa!',
  currency: 'Mata uang',
  currencyHint: 'Harga akan tampil seperti {{example}}. Tidak bisa diubah setelah ada produk.',
  submit: 'Buka warung saya',
  cashierPosition: 'Kasir',
  managerPosition: 'Manajer',
};
