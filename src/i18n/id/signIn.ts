import type {signIn as english} from '../en/signIn';

export const signIn: typeof english = {
  appName: 'Awning',
  tagline: 'Kasir untuk warung makan Anda.\nGratis, tanpa iklan, jalan tanpa sinyal.',
  start: 'Masuk dengan email',
  newHere: 'Baru di sini? Tombol yang sama membuka warung Anda.',
  switchLanguage: 'English',
  firstSignInOffline: 'Perlu internet untuk masuk pertama kali',
  signedOut: {
    unauthorized: 'Anda telah keluar. Penjualan tetap tersimpan di HP ini sampai Anda masuk lagi.',
    deletionPending: 'Akun ini akan dihapus. Masuk dalam 7 hari untuk mempertahankannya.',
    accountDeleted: 'Akun ini sudah dihapus, begitu juga datanya di HP ini.',
  },
  email: {
    title: 'Apa email Anda?',
    message: 'Kami akan mengirim kode 6 angka. Tanpa kata sandi.',
    label: 'Email',
    placeholder: 'nama@example.com',
    submit: 'Kirim kode',
  },
  code: {
    title: 'Periksa email Anda',
    message: 'Kode 6 angka sudah dikirim ke {{email}}. Berlaku 10 menit.',
    label: 'Kode',
    incomplete: 'Isi keenam angkanya.',
    submit: 'Masuk',
    resend: 'Kirim kode baru',
    resendIn: 'Kirim kode baru dalam {{seconds}} dtk',
    resent: 'Kode baru sedang dikirim',
  },
  deletion: {
    title: 'Pertahankan akun Anda?',
    message: 'Akun ini dan semua data warungnya akan dihapus pada {{date}}.',
    keep: 'Pertahankan',
    leave: 'Nanti saja',
  },
};
