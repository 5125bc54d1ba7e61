import { z } from 'zod';

export const pushTokenSchema = z.object({
  token: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/, 'Use an Expo push token'),
});
