import {httpsCallable} from 'firebase/functions';
import * as z from 'zod/mini';
import {BackendError} from './backendError';
import {REQUEST_TIMEOUT_MS, sendRequest} from './request';

const releaseListSchema = z.array(
  z.object({
    version: z.string().check(z.regex(/^\d+\.\d+$/)),
    kinds: z.array(z.string()),
    fileUrl: z.string(),
    sizeBytes: z.int().check(z.positive()),
    sha256: z.string().check(z.regex(/^[0-9a-f]{64}$/)),
  }),
);

/** Resolves to the FirmwareRelease records for `kind`, newest first. */
export const listFirmware = (functions, kind) =>
  sendRequest(async () => {
    const {data} = await httpsCallable(functions, 'listFirmware', {
      timeout: REQUEST_TIMEOUT_MS,
    })({kind});
    const result = releaseListSchema.safeParse(data);
    if (!result.success) {
      throw new BackendError(
        'malformedReply',
        `listFirmware("${kind}") did not return a list of releases`,
      );
    }
    return result.data;
  });
