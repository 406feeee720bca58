export const APP_NAME = 'Mon Boucher';

export const LANGUAGES = ['fr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Translated<Text> = Record<Language, Text>;

/** French sets the shape: a missing English line, or one with other parameters, does not compile. */
export const defineText = <Text>(text: { fr: Text; en: NoInfer<Text> }): Translated<Text> => text;

/** French keeps the singular for zero. */
export const countFr = (count: number, one: string, many = `${one}s`): string =>
  `${count}\u00a0${count > 1 ? many : one}`;

export const countEn = (count: number, one: string, many = `${one}s`): string =>
  `${count}\u00a0${count === 1 ? one : many}`;

/** A table that also has words for whatever a later server may add, since installed apps outlive it. */
export const orElse = <Table extends Record<string, Words>, Words>(unknown: Words, table: Table): Table =>
  new Proxy(table, { get: (known, key: string) => known[key] ?? unknown });
