import type {account as english} from '../en/account';

export const account: typeof english = {
  referral: {
    title: 'Referal',
    pro: 'PRO',
    freePro: 'PRO gratis',
    ownCode: 'Kode Anda',
    explanation: 'Tiap warung yang mengklaimnya memberi Anda berdua 7 hari PRO.',
    copy: 'Salin',
    copied: 'Kode disalin',
    invite:
      'Warung saya pakai Awning, aplikasi kasir gratis. Klaim kode saya {{code}}, kita sama-sama dapat 7 hari PRO.',
    proUntil: 'PRO sampai {{date}}',
    proEnded: 'PRO berakhir pada {{date}}',
    friendCode: 'Kode dari teman',
    claimHint: 'Anda bisa mengklaim satu kode, sekali saja.',
    usedHint: 'Klaim Anda sudah terpakai. Bagikan kode Anda untuk menambah hari.',
    wrongLength: 'Kode terdiri dari 8 huruf dan angka.',
    claim: 'Klaim kode',
    claimed: 'Anda berdua dapat 7 hari PRO',
  },
  feedback: {
    title: 'Masukan',
    intro: 'Pesan Anda langsung sampai ke pembuat Awning.',
    category: 'Kategori',
    categories: {
      suggestion: 'Saran',
      criticism: 'Kritik',
      bug: 'Masalah',
    },
    placeholders: {
      suggestion: 'Apa yang bisa memudahkan Anda berjualan?',
      criticism: 'Apa yang menyulitkan Anda?',
      bug: 'Apa yang Anda lakukan, dan apa yang salah?',
    },
    message: 'Pesan',
    tooShort: 'Tulis paling sedikit {{minimum}} karakter.',
    send: 'Kirim masukan',
    notSent: 'Belum terkirim, pesan Anda tetap tersimpan. {{cause}}',
    thanks: 'Terima kasih!',
    thanksMessage: 'Pesan Anda terkirim. Ini membantu Awning jadi lebih baik untuk semua warung.',
  },
  devices: {
    title: 'Daftar HP',
    unnamed: 'HP',
    current: 'HP ini',
    signedInAt: 'Masuk {{time}}',
    lastSeenAt: 'Terakhir aktif {{time}}',
    hint: 'Untuk menambah HP, masuk di HP itu dengan email yang sama. Hurufnya tampil di nomor pesanannya.',
    signOutLabel: 'Keluarkan {{name}}',
    confirmTitle: 'Keluarkan {{name}}?',
    confirmMessage:
      'HP itu langsung berhenti sinkron. Penjualan yang belum tersinkron tetap di sana sampai Anda masuk lagi di HP itu.',
    signedOut: '{{name}} sudah dikeluarkan',
  },
  deletion: {
    title: 'Hapus akun',
    now: {
      title: 'Sekarang',
      message: 'Semua HP dikeluarkan. HP ini sinkron dulu, lalu menghapus salinannya.',
    },
    grace: {
      title: 'Selama 7 hari',
      message: 'Anda bisa masuk lagi dan menyimpan semuanya.',
    },
    purge: {
      title: 'Setelah 7 hari',
      message: 'Produk, penjualan, kasbon, dan karyawan Anda dihapus selamanya.',
    },
    rejectedRows_one: '{{count}} perubahan yang ditolak hanya ada di HP ini, dan akan hilang.',
    rejectedRows_other: '{{count}} perubahan yang ditolak hanya ada di HP ini, dan akan hilang.',
    instruction: 'Ketik “{{name}}” untuk melanjutkan.',
    submit: 'Hapus akun saya',
  },
};
