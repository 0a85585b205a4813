import {z} from 'zod';

export const storeNameSchema = z.enum(['apple', 'google']);

export const subscriptionSchema = z
  .object({
    store: storeNameSchema,
    productId: z.string(),
    status: z
      .enum([
        'active',
        'gracePeriod',
        'onHold',
        'paused',
        'expired',
        'refunded',
      ])
      .meta({
        description:
          'After a failed payment, gracePeriod keeps the membership and onHold does not.',
      }),
    expiresAt: z.int().meta({
      description:
        'While active, the end of the paid period. Otherwise, the end of access.',
    }),
    willRenew: z.boolean(),
  })
  .meta({id: 'Subscription'});

export const storeListSchema = z.object({stores: z.array(storeNameSchema)});

export const purchaseSchema = z.object({
  store: storeNameSchema,
  receipt: z.string().min(1).max(20_000).meta({
    description: "Apple's signed transaction or Google's purchase token.",
  }),
});

export const appleNotificationSchema = z.object({signedPayload: z.string()});

export const googleNotificationSchema = z.object({
  message: z.object({
    data: z.string().meta({description: 'A DeveloperNotification in base64.'}),
  }),
});

export type StoreName = z.output<typeof storeNameSchema>;
export type Subscription = z.output<typeof subscriptionSchema>;
export type Purchase = z.output<typeof purchaseSchema>;
