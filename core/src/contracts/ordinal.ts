import { z } from 'zod';

/** The query of a list that is paged by the order in which its rows were made. */
export const ordinalQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});
