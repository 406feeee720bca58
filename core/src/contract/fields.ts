import * as v from 'valibot';
import { LANGUAGES } from '../locales/text.ts';
import { LIMITS } from '../rules/limits.ts';
import { cleanPhone, isPhoneNumber } from '../rules/phone-numbers.ts';
import { parseDecimal, parseEuros, parseGrams, type TypedNumber } from '../rules/typed-numbers.ts';
import { VAT_RATES } from '../rules/vat.ts';
import { rule } from './problems.ts';

// PostgreSQL cannot store NUL or half a surrogate pair, and nobody types the other control characters.
const STORABLE = /^(?:[^\p{Cc}\p{Cs}]|[\t\n\r])*$/u;

export const text = (min: number, max: number): v.GenericSchema<string> =>
  v.pipe(
    v.string(),
    v.trim(),
    v.minLength(min),
    v.maxLength(max),
    v.check((typed) => STORABLE.test(typed), rule('bad_characters')),
  );

/** Text on one line: runs of white space become one space. */
export const line = (min: number, max: number): v.GenericSchema<string> =>
  v.pipe(
    text(min, max),
    v.transform((typed) => typed.replace(/\s+/g, ' ').normalize()),
  );

/** A field that may be left out or blank, which reads as null. */
export const orBlank = <Output>(
  schema: v.GenericSchema<string, Output>,
): v.NullishSchema<v.GenericSchema<string, Output | null>, null> =>
  v.nullish(
    v.pipe(
      v.string(),
      v.transform((typed) => typed.trim() || null),
      v.nullable(schema),
    ),
    null,
  );

/** The length is checked before any item is, so that a huge list is refused at once. */
export const listOf = <Input, Output>(
  item: v.GenericSchema<Input, Output>,
  min: number,
  max: number,
): v.GenericSchema<Input[], Output[]> =>
  v.pipe(v.array(v.any()), v.minLength(min), v.maxLength(max), v.array(item));

export const integer = (min: number, max: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

export const cents = (min: number, max: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(min, rule('min_cents')), v.maxValue(max, rule('max_cents')));

const typedAs =
  (parse: (typed: string) => TypedNumber) =>
  (schema: v.GenericSchema<number>): v.GenericSchema<string, number> =>
    v.pipe(
      v.string(),
      v.rawTransform(({ dataset, addIssue }) => {
        const parsed = parse(dataset.value);
        if ('value' in parsed) return parsed.value;
        addIssue({ message: rule(parsed.problem) });
        return Number.NaN;
      }),
      schema,
    );

/** For forms: what a person typed, read as cents and then held to the contract's own rule. */
export const typedEuros = typedAs(parseEuros);
export const typedGrams = typedAs(parseGrams);
/** Read as grams. */
export const typedKilograms = typedAs((typed) => parseDecimal(typed, 3));
export const typedInteger = typedAs((typed) => parseDecimal(typed, 0));

const isRealDate = (iso: string): boolean => {
  const day = iso.slice(0, 10);
  const time = Date.parse(iso) && Date.parse(day);
  return day.startsWith('2') && !Number.isNaN(time) && new Date(time).toISOString().startsWith(day);
};

export const Id = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const Count = v.pipe(v.number(), v.integer());
export const Name = line(1, LIMITS.nameLength);
export const Note = text(1, LIMITS.noteLength);
export const Price = cents(1, LIMITS.priceCents);
export const Guests = integer(1, LIMITS.guests);
export const Language = v.picklist(LANGUAGES);
export const VatRate = v.picklist(VAT_RATES);
export const Email = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.minLength(1),
  v.maxLength(254),
  v.rfcEmail(rule('email')),
  v.regex(/@.+\..+/, rule('email')),
);
export const Phone = v.pipe(
  v.string(),
  v.transform(cleanPhone),
  line(1, 24),
  v.check(isPhoneNumber, rule('phone')),
);
export const SixDigits = v.pipe(
  v.string(),
  v.transform((typed) => typed.replace(/\s/g, '')),
  v.regex(/^\d{6}$/, rule('six_digits')),
);
export const Instant = v.pipe(v.string(), v.isoTimestamp(), v.check(isRealDate));
export const ParisDate = v.pipe(v.string(), v.isoDate(rule('date')), v.check(isRealDate, rule('date')));
export const ParisTime = v.pipe(v.string(), v.isoTime(rule('time')));
/** 0 is Sunday. */
export const Weekday = integer(0, 6);
/** A saved text, sent back to say what an edit started from. It is compared and never stored. */
export const SeenText = v.nullish(v.pipe(v.string(), v.maxLength(LIMITS.noteLength)), null);
export const Nothing = v.object({});

/** An instant with its date and time in Paris, so that no client does time-zone arithmetic. */
export const Moment = v.object({ at: Instant, date: ParisDate, time: ParisTime });
export type Moment = v.InferOutput<typeof Moment>;

/** The two parties to an order. One person can be both, so shared operations are told which one acts. */
export const Side = v.picklist(['customer', 'shop']);
export type Side = v.InferOutput<typeof Side>;
