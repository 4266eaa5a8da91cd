import { z } from "zod";

import { createTextSchema } from "@/lib/forms";

const MIN_TITLE_LENGTH = 3;
export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 1000;

export const rideSchema = z.object({
  title: createTextSchema(MAX_TITLE_LENGTH).refine(
    (title) => [...title].length >= MIN_TITLE_LENGTH,
    `Enter a title of at least ${MIN_TITLE_LENGTH} characters.`,
  ),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  route_mode: z.enum(["fast", "fun", "compromise"]),
  is_public: z.boolean(),
});

export type RideValues = z.output<typeof rideSchema>;
