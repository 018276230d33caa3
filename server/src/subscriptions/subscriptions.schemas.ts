import * as v from 'valibot';
import { defineComponent } from '../common/component.js';
import { PLANS, STORES } from '../common/enums.js';
import { createTextSchema } from '../common/fields.js';

export const EntitlementSchema = defineComponent(
  'Entitlement',
  v.object({
    id: v.string(),
    plan: v.picklist([...PLANS, 'none']),
    expiresAt: v.nullable(v.string()),
  }),
);
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;

export const NewPurchaseSchema = defineComponent(
  'NewPurchase',
  v.object({ store: v.picklist(STORES), proof: createTextSchema(30_000) }),
);
export type NewPurchase = v.InferOutput<typeof NewPurchaseSchema>;

/** The body of an App Store Server Notification, version 2. */
export const AppleNotificationSchema = v.object({ signedPayload: v.string() });
export type AppleNotification = v.InferOutput<typeof AppleNotificationSchema>;

/** The body of a Pub/Sub push. `data` is a real-time developer notification as Base64 JSON. */
export const GoogleNotificationSchema = v.object({ message: v.object({ data: v.string() }) });
export type GoogleNotification = v.InferOutput<typeof GoogleNotificationSchema>;
