import {bytesToHex} from '@noble/hashes/utils.js';
import {Linking, PermissionsAndroid, Platform} from 'react-native';
import Bluetooth from 'react-native-bluetooth-classic';
import type {PrinterPort} from '../types';

const ANDROID_12_API_LEVEL = 31;

async function requestPermission(): Promise<boolean> {
  if (Number(Platform.Version) < ANDROID_12_API_LEVEL) {
    return true;
  }
  const result = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  return result === PermissionsAndroid.RESULTS.GRANTED;
}

export const printer: PrinterPort = {
  async requestAccess() {
    if (!(await Bluetooth.isBluetoothAvailable())) {
      return 'unsupported';
    }
    if (!(await requestPermission())) {
      return 'denied';
    }
    return (await Bluetooth.isBluetoothEnabled()) ? 'granted' : 'bluetoothOff';
  },
  async openSettings(page) {
    return page === 'bluetooth' ? Bluetooth.openBluetoothSettings() : Linking.openSettings();
  },
  async listPaired() {
    // Cheap printers report arbitrary device classes, so every paired device is listed.
    const devices = await Bluetooth.getBondedDevices();
    return devices.map(({address, name}) => ({address, name: name || address}));
  },
  async connect(address) {
    await Bluetooth.connectToDevice(address, {connectorType: 'rfcomm', connectionType: 'binary'});
  },
  async write(address, bytes) {
    // Without an encoding, the library would send the string as UTF-8.
    await Bluetooth.writeToDevice(address, bytesToHex(bytes), 'hex');
  },
  async disconnect(address) {
    await Bluetooth.disconnectFromDevice(address);
  },
};
