import * as v from 'valibot';
import { defineComponent } from '../common/component.js';
import { MEMBER_ROLES } from '../common/enums.js';
import { EmailSchema, IdListSchema, IdSchema, VersionSchema } from '../common/fields.js';

const MemberRoleSchema = defineComponent('MemberRole', v.picklist(MEMBER_ROLES));

const personFields = { userId: v.string(), email: v.string(), displayName: v.nullable(v.string()) };

export const TaskMemberSchema = defineComponent(
  'TaskMember',
  v.object({ ...personFields, role: MemberRoleSchema, addedAt: v.string() }),
);
export type TaskMember = v.InferOutput<typeof TaskMemberSchema>;

export const BlockSchema = defineComponent('Block', v.object({ id: v.string(), ...personFields }));

export const TaskMembersUpdateSchema = defineComponent(
  'TaskMembersUpdate',
  v.object({
    version: VersionSchema,
    members: v.array(v.object({ email: EmailSchema, role: MemberRoleSchema })),
    sharedCommentIds: v.optional(IdListSchema),
  }),
);
export type TaskMembersUpdate = v.InferOutput<typeof TaskMembersUpdateSchema>;

export const DepartureSchema = v.optional(v.object({ blockId: v.optional(IdSchema) }));
export type Departure = v.InferOutput<typeof DepartureSchema>;
