import * as z from 'zod/mini';
import {ControllerError} from './controllerError';

const resultSchema = z.object({
  rc: z.optional(z.int()),
  err: z.optional(z.object({group: z.int(), rc: z.int()})),
});

/** Parses `payload` with a zod schema, or throws 'malformedReply'. */
export const parsePayload = (payload, schema) => {
  const result = schema.safeParse(payload);
  if (!result.success) {
    const [{code, path}] = result.error.issues;
    throw new ControllerError(
      'malformedReply',
      `Reply fails its schema: ${code} at "${path.join('.')}"`,
    );
  }
  return result.data;
};

/** Throws 'rejected' if `frame` reports an error as `{rc}` or as `{err}`. */
export const assertSuccess = (frame) => {
  const {rc: generalRc = 0, err} = parsePayload(frame.payload, resultSchema);
  const {group, rc} = err?.rc ? err : {group: null, rc: generalRc};
  if (rc !== 0) {
    throw new ControllerError(
      'rejected',
      `Group ${frame.group} command ${frame.command} returned rc ${rc}`,
      {group, rc},
    );
  }
};
