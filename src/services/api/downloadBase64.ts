import type {AxiosInstance, AxiosRequestConfig} from 'axios';
import {encodeBase64} from '../../utils/base64';

/** Returns the file at `url` in the encoding that the share sheet takes. */
export async function downloadBase64(
  http: AxiosInstance,
  url: string,
  config: AxiosRequestConfig,
): Promise<string> {
  const {data} = await http.get<ArrayBuffer>(url, {...config, responseType: 'arraybuffer'});
  return encodeBase64(new Uint8Array(data));
}
