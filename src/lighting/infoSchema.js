import * as z from 'zod/mini';

export const KIND_LABELS = {
  luminaire: 'Luminaire',
  retrofitKit: 'LED upgrade kit',
  sensor: 'Sensor',
};

export const INPUT_LABELS = {
  pir: 'Presence sensor (PIR)',
  ntc: 'Temperature probe (NTC)',
  pst: 'Power-reduction input',
};

export const infoSchema = z.object({
  kind: z.enum(Object.keys(KIND_LABELS)),
  firmware: z.string().check(z.regex(/^\d+\.\d+$/)),
  powerW: z.number().check(z.gte(0)),
  channel: z.int(),
  inputs: z.array(z.enum(Object.keys(INPUT_LABELS))),
  cctMinK: z.int(),
  cctMaxK: z.int(),
});
