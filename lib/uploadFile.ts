import { AxiosError, type AxiosAdapter, type AxiosInstance } from 'axios';

import type { FileUpload, FileUploader } from '@/types/services';

type UploadRequest = Omit<FileUpload, 'url' | 'headers'> & { path: string };

/**
 * Posts a multipart body with `fileUploader`, which streams the file from disk. It runs as an axios
 * adapter, so that the token, 401 handling and errors are those of every other request.
 */
export async function uploadFile<ResponseBody>(
  httpClient: AxiosInstance,
  fileUploader: FileUploader,
  { path, ...upload }: UploadRequest,
): Promise<ResponseBody> {
  const adapter: AxiosAdapter = async (config) => {
    const authorization = config.headers.Authorization;
    const { status, body } = await fileUploader
      .uploadFile({
        ...upload,
        url: httpClient.getUri(config),
        headers: typeof authorization === 'string' ? { Authorization: authorization } : {},
      })
      .catch((cause: unknown) => {
        throw AxiosError.from(cause, AxiosError.ERR_NETWORK, config);
      });

    const response = { status, statusText: '', data: body, headers: {}, config };
    if (status >= 300) {
      const message = `upload to ${path} failed with status ${status}`;
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

  const response = await httpClient.post<ResponseBody>(path, undefined, { adapter });
  return response.data;
}
