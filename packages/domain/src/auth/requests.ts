import { z } from 'zod';
import { LOCALES } from '../common';
import { contactInputSchema } from './contact';
import { signInCodeInputSchema } from './signInCode';

export const requestCodeRequestSchema = z.object({
  contact: contactInputSchema,
  locale: z.enum(LOCALES).default('en'),
});
export type RequestCodeRequest = z.output<typeof requestCodeRequestSchema>;

export const verifyCodeRequestSchema = z.object({ contact: contactInputSchema, code: signInCodeInputSchema });
export type VerifyCodeRequest = z.output<typeof verifyCodeRequestSchema>;

export interface AuthCallables {
  requestCode: { request: z.input<typeof requestCodeRequestSchema>; response: void };
  verifyCode: { request: z.input<typeof verifyCodeRequestSchema>; response: { token: string } };
}
