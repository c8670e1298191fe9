import { z } from "zod";
import { MAX_AMOUNT_MINOR, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from "./limits";
import { isCurrencyCode } from "./money/currency";
import { isTimeZone } from "./time/zonedTime";

function convertEmptyToUndefined(text: string): string | undefined {
  return text === "" ? undefined : text;
}

function createOptionalTextSchema(
  maxLength: number,
): z.ZodOptional<z.ZodType<string | undefined, string>> {
  return z.string().trim().max(maxLength).transform(convertEmptyToUndefined).optional();
}

export const idSchema = z.guid();

/** UTC with milliseconds, as Date.toISOString writes it, so that instants compare as strings. */
export const instantSchema = z.iso.datetime({ precision: 3 });

export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const optionalNameSchema = createOptionalTextSchema(MAX_NAME_LENGTH);
export const notesSchema = createOptionalTextSchema(MAX_NOTES_LENGTH);

export const optionalEmailSchema = createOptionalTextSchema(254)
  .refine((email) => email === undefined || z.regexes.unicodeEmail.test(email), "invalidEmail")
  .optional();

export const amountMinorSchema = z.int().min(-MAX_AMOUNT_MINOR).max(MAX_AMOUNT_MINOR);
export const currencySchema = z.string().refine(isCurrencyCode);
export const timeZoneSchema = z.string().refine(isTimeZone);

/** A UUID and an optional extension: never a path, because the iOS container path changes. */
export const attachmentNameSchema = z.string().regex(/^[0-9a-f-]{36}(\.[a-z0-9]{1,10})?$/);
