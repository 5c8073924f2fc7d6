import { z } from 'zod';

/** All that one user learns of another beside their content. It holds no address. */
export const personSchema = z.object({
  id: z.uuid(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;
