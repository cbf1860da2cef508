import type {Schemas} from '../../models/types';
import {api} from '../api';

export const {useListDevicesQuery} = api.injectEndpoints({
  endpoints: build => ({
    listDevices: build.query<Schemas['Device'][], void>({
      query: () => ({url: '/devices'}),
      keepUnusedDataFor: 0,
    }),
  }),
});
