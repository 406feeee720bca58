import type { JsonText } from '../db/json-text.ts';

/** A part of an answer that is already JSON, and can be sent any number of times. */
export class EncodedJson<Value> {
  declare readonly holds: Value;
  readonly bytes: Buffer;

  constructor(text: JsonText<Value>) {
    this.bytes = Buffer.from(text);
  }
}

export function encodeAnswer(answer: object): Buffer {
  const parts: Buffer[] = [];
  let text = '{';
  let separator = '';
  for (const [key, value] of Object.entries(answer)) {
    if (value === undefined) continue;
    text += `${separator}"${key}":`;
    separator = ',';
    if (value instanceof EncodedJson) {
      parts.push(Buffer.from(text), value.bytes);
      text = '';
    } else text += JSON.stringify(value);
  }
  return Buffer.concat([...parts, Buffer.from(`${text}}`)]);
}
