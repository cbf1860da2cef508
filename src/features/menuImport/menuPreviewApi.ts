import type {MenuPreview, MenuSource} from '../../models/menuImport/types';
import {api} from '../api';

/** The largest file that fits the server's 5 MB request limit once it is base64. */
export const MAX_MENU_FILE_BYTE_COUNT = 3_700_000;

/** The usual timeout is too short to upload a workbook on a weak signal. */
const UPLOAD_TIMEOUT_MS = 60_000;

export const {usePreviewMenuMutation} = api.injectEndpoints({
  endpoints: build => ({
    // A mutation, although it stores nothing: a query would make the whole file its cache key.
    previewMenu: build.mutation<MenuPreview, MenuSource>({
      query: data => ({method: 'post', url: '/menu-previews', data, timeout: UPLOAD_TIMEOUT_MS}),
    }),
  }),
});
