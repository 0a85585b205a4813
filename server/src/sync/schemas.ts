import {
  BATCH_SIZE,
  type Change,
  ENTITY_NAMES,
  type EntityName,
  MAX_CHANGES_PER_REQUEST,
  type PulledChange,
} from '@phrasetrail/corpus';
import {z} from 'zod';

import {userSchema} from '../users/schemas';
import {idSchema, RECORD_SCHEMAS} from './recordSchemas';

const MAX_CURSOR_LENGTH = 2000;
const MAX_ENTITY_COUNT = 100;
const DEFAULT_ENTITY_NAMES = ENTITY_NAMES.filter(
  name => name !== 'activity' && name !== 'archivedReviewLog',
);

function createEntityUnion(createShape: (entity: EntityName) => z.ZodRawShape) {
  const options = ENTITY_NAMES.map(entity =>
    z.object({entity: z.literal(entity), ...createShape(entity)}),
  );
  return z.discriminatedUnion('entity', options as [(typeof options)[number]]);
}

/** A default applies only to a whole record from a phone. In an update it would overwrite the field. */
function createSchemaWithoutDefaults(entity: EntityName): z.ZodObject {
  const fields = Object.entries(RECORD_SCHEMAS[entity].shape).map(
    ([name, schema]) => [
      name,
      schema instanceof z.ZodDefault ? schema.unwrap() : schema,
    ],
  );
  return z.object(Object.fromEntries(fields));
}

function createRecordsSchema(
  operations: string[],
  getRecordSchema: (entity: EntityName) => z.ZodObject,
) {
  return createEntityUnion(entity => ({
    operation: z.enum(operations),
    records: z.array(getRecordSchema(entity)).max(BATCH_SIZE),
  }));
}

const updateSchema = createEntityUnion(entity => ({
  operation: z.literal('update'),
  id: idSchema,
  fields: createSchemaWithoutDefaults(entity).omit({id: true}).partial(),
}));

const deleteSchema = z.object({
  operation: z.literal('delete'),
  entity: z.enum(ENTITY_NAMES),
  ids: z.array(idSchema).max(BATCH_SIZE),
  isUndo: z.boolean().optional(),
});

const mergeSchema = z.object({
  operation: z.literal('merge'),
  entity: z.literal('phrase'),
  id: idSchema,
  targetId: idSchema,
});

// TypeScript cannot infer the unions that `createEntityUnion` builds from ENTITY_NAMES.
export const changeSchema = z.discriminatedUnion('operation', [
  createRecordsSchema(['insert', 'upsert'], entity => RECORD_SCHEMAS[entity]),
  updateSchema,
  deleteSchema,
]) as z.ZodType as z.ZodType<Change>;

const pulledChangeSchema = z
  .union([
    createRecordsSchema(['upsert'], createSchemaWithoutDefaults),
    mergeSchema,
    deleteSchema,
  ])
  .meta({id: 'PulledChange'}) as z.ZodType as z.ZodType<PulledChange>;

const envelopeSchema = z.object({
  changeId: idSchema,
  change: z.union([z.looseObject({}), changeSchema]).meta({
    description:
      'An invalid change is listed in rejectedChangeIds and blocks nothing.',
  }),
});

export const syncRequestSchema = z
  .object({
    cursor: z.string().max(MAX_CURSOR_LENGTH).nullable(),
    changes: z.array(envelopeSchema).max(MAX_CHANGES_PER_REQUEST),
    entityNames: z
      .array(z.string())
      .max(MAX_ENTITY_COUNT)
      .default(DEFAULT_ENTITY_NAMES)
      .meta({
        description:
          'The entities that this version of the app can store. It pulls no others.',
      }),
    shouldPull: z
      .boolean()
      .meta({description: 'False while the device has more changes to send.'}),
  })
  .meta({id: 'SyncRequest'});

export const syncResponseSchema = z
  .object({
    recovery: z.enum(['insert', 'upsert']).nullable().meta({
      description:
        'Set if the cursor predates a restore from a backup. No change was applied: the device sends all its rows with this operation.',
    }),
    changes: z.array(pulledChangeSchema),
    cursor: z.string(),
    hasMore: z.boolean(),
    hasPendingJobs: z.boolean(),
    rejectedChangeIds: z.array(idSchema),
    refusedSourceIds: z.array(idSchema),
    remainingSourceCount: z.int(),
    isStorageFull: z.boolean().meta({
      description: 'True if new Sources are refused even for a member.',
    }),
    user: userSchema,
  })
  .meta({id: 'SyncResponse'});

export type SyncRequest = z.output<typeof syncRequestSchema>;
export type SyncResponse = z.output<typeof syncResponseSchema>;
