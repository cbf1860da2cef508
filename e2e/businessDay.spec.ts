import {read, utils} from 'xlsx';

import {expect, test, type Device} from './harness/fixtures';

async function setUpStall(device: Device) {
  await device.page.setViewportSize({width: 320, height: 568});
  await device.page.evaluate(() => window.awning.runtime.setPreferences({language: 'id'}));
  await device.press('Masuk dengan email');
  await device.fill('Email', device.email);
  await device.press('Kirim kode');
  await device.getText('Periksa email Anda').waitFor();
  await device.fill('Kode', await device.getEmailedCode());
  await device.fill('Nama warung', 'Warung Bu Tini');
  await device.fill('Nama Anda', 'Tini');
  await device.press('Buka warung saya');

  await device.press('Impor menu');
  await device.fill('Atau tempel daftar', 'Nasi goreng - 18.000\nEs teh 5rb');
  await device.press('Periksa daftar');
  await device.press('Impor 2 produk');
  await device.press('Lihat produk');
}

async function addCashierAndSwitch(device: Device) {
  await device.press('Ganti karyawan');
  await device.press('Tambah karyawan');
  await device.pressKeys('11111111');
  await device.fill('Nama', 'Dedi');
  await device.press('Lanjut: pilih PIN');
  await device.pressKeys('22222222');
  await device.getText('Masukkan PIN Dedi').waitFor();
  await device.pressKeys('2222');
}

async function recordCash(device: Device, buttonLabel: string, amountKeys: string) {
  await device.press(buttonLabel);
  await device.pressKeys(amountKeys);
  await device.press('Simpan');
}

test('a day on two phones, in Indonesian on a small screen, adds up', async ({
  device,
  secondDevice,
}) => {
  await test.step('open the stall, with a second phone that loses its signal', async () => {
    await setUpStall(device);
    await addCashierAndSwitch(device);
    await device.getButton(/^Es teh,/).waitFor();
    await device.dispatch('syncNow');
    await secondDevice.join(device);
  });

  await test.step('sell on both phones', async () => {
    await secondDevice.setOffline(true);
    await secondDevice.press('Cashier', 'tab');
    await secondDevice.press(/^Nasi goreng,/);
    await secondDevice.press('Exact cash');
    await secondDevice.getText('Order B-1 paid').waitFor();

    await device.press(/^Es teh,/);
    await device.press('Uang pas');
    await device.getButton('Struk').waitFor();
    await device.press(/^Nasi goreng,/);
    await device.press(/^Es teh,/);
    await device.press('Bayar');
    await device.press('Kasbon', 'radio');
    await device.fill('Nama pelanggan', 'Budi');
    await device.press('Konfirmasi pembayaran');
    await device.press('Selesai');
    await secondDevice.setOffline(false);
  });

  await test.step('settle the debt and void a sale, as the owner', async () => {
    await device.press('Ganti karyawan');
    await device.pressKeys('1111');
    await expect(device.getButton('Omzet hari ini: Rp46.000')).toBeVisible();
    await device.press(/Kasbon Rp23\.000/);
    await device.press(/^Budi/);
    await device.press('Catat pembayaran');
    await device.press('Konfirmasi pembayaran');
    await expect(device.getText('Semua sudah lunas')).toBeVisible();

    await device.navigate('History');
    await device.press(/^Pesanan A-1/);
    await device.press('Batalkan');
    await device.press('Salah menu', 'radio');
    await device.press('Ya, batalkan');
    await expect(device.getText('Dibatalkan oleh')).toBeVisible();
    await secondDevice.press('Home', 'tab');
    await expect(secondDevice.getButton("Today's revenue: Rp41.000")).toBeVisible();
  });

  await test.step('count the cash', async () => {
    await device.navigate('CashCount');
    await recordCash(device, 'Isi', '100000');
    await recordCash(device, 'Kas keluar', '15000');
    await recordCash(device, 'Hitung uang', '125000');
    // 100,000 opening + 18,000 sold offline + 23,000 repaid − 15,000 taken out.
    await expect(device.getText('Rp126.000')).toBeVisible();
    await expect(device.getText('Kurang Rp1.000')).toBeVisible();
  });

  await test.step('export', async () => {
    await device.navigate('History');
    await device.press('Ekspor');
    await device.press('Ekspor .xlsx');
    await expect.poll(async () => (await device.getShared()).files).toHaveLength(1);
    const {base64} = (await device.getShared()).files[0] ?? {};
    const rows = utils.sheet_to_json(read(base64, {type: 'base64'}).Sheets.Transactions ?? {});
    expect(rows).toMatchObject([
      {number: 'B-1', total: 18_000, method: 'cash', status: 'completed'},
      {number: 'A-1', total: 5000, method: 'cash', status: 'voided'},
      {number: 'A-2', total: 23_000, method: 'receivable', status: 'completed'},
    ]);
  });
});
