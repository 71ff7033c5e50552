import { z } from '@hono/zod-openapi';

import { createPageSchema, IdSchema, TimeSchema } from '../http/schemas.ts';

export const CommentSchema = z
  .object({
    id: IdSchema,
    text: z.string(),
    authorCode: z.string().nullable().describe("Null on comments by the log's author."),
    isLogAuthor: z.boolean(),
    isViewerAuthor: z.boolean(),
    isHidden: z.boolean().describe('Only its author receives a hidden comment.'),
    createdAt: TimeSchema,
  })
  .openapi('Comment');
export type Comment = z.infer<typeof CommentSchema>;

export const CommentPageSchema = createPageSchema('CommentPage', CommentSchema);

export const CreateCommentRequestSchema = z
  .object({ id: IdSchema, text: z.string() })
  .openapi('CreateCommentRequest');
export type CreateCommentRequest = z.infer<typeof CreateCommentRequestSchema>;
