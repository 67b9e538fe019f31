import { attempt, uniqBy } from 'es-toolkit';
import { z } from 'zod';

export const NDC_VERSIONS = ['17.2', '19.2', '21.3'] as const;

const endpoint = z.strictObject({
  name: z.string('each source needs a name').trim().min(1).max(60),
  url: z
    .url({ protocol: /^https?$/, error: 'each source needs an http:// or https:// url' })
    .refine((url) => !/^\w+:\/\/[^/]*@/.test(url), 'credentials go in headers, not in the url'),
  headers: z.record(z.string().regex(/^[\w-]+$/), z.string().regex(/^[ -~]*$/, 'a header is plain ASCII')).default({}),
  companies: z.array(z.guid('companies lists company ids').toLowerCase()).optional(),
});

const httpEndpoint = endpoint.extend({ kind: z.literal('http') });
export type HttpEndpoint = z.output<typeof httpEndpoint>;

const ndcEndpoint = endpoint.extend({
  kind: z.literal('ndc'),
  version: z.enum(NDC_VERSIONS, `an NDC version is one of "${NDC_VERSIONS.join('", "')}"`),
  agencyId: z.string('an NDC source needs an agencyId'),
  airline: z.string().optional(),
  soap: z.boolean().default(false),
  soapHeader: z.string().default(''),
});
export type NdcEndpoint = z.output<typeof ndcEndpoint>;

/** The setting that names the fare endpoints, as JSON. */
export const fareEndpoints = z
  .string()
  .transform((json) => attempt<unknown, Error>(() => JSON.parse(json))[1])
  .pipe(
    z
      .array(
        z.discriminatedUnion('kind', [httpEndpoint, ndcEndpoint], 'a kind is "http" or "ndc"'),
        'expected a JSON list',
      )
      .refine((all) => uniqBy(all, ({ name }) => name).length === all.length, 'each source needs a name of its own'),
  );
