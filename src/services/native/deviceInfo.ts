import {Platform} from 'react-native';
import {getCurrencies, getLocales} from 'react-native-localize';
import type {DeviceInfo} from '../types';

export const deviceInfo: DeviceInfo = {
  getLocale: () => getLocales()[0]?.languageTag ?? 'en-US',
  getCurrency: () => getCurrencies()[0] ?? 'USD',
  getName() {
    if (Platform.OS === 'android') {
      const {Brand, Model} = Platform.constants;
      return Model.toLowerCase().startsWith(Brand.toLowerCase()) ? Model : `${Brand} ${Model}`;
    }
    return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
  },
};
