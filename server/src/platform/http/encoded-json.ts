/** A part of an answer that is encoded once, and then sent any number of times. */
export class EncodedJson<Value> {
  declare readonly holds: Value;
  readonly bytes: Buffer;

  constructor(value: Value) {
    this.bytes = Buffer.from(JSON.stringify(value));
  }
}

export function encodeAnswer(answer: object): Buffer {
  const members = Object.entries(answer)
    .filter(([, value]) => value !== undefined)
    .flatMap(([key, value], index) => [
      Buffer.from(`${index > 0 ? ',' : ''}"${key}":`),
      (value instanceof EncodedJson ? value : new EncodedJson(value)).bytes,
    ]);
  return Buffer.concat([Buffer.from('{'), ...members, Buffer.from('}')]);
}
