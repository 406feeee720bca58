/** A member that is a buffer is already JSON. */
export function encodeAnswer(answer: object): Buffer {
  const parts: Buffer[] = [];
  let text = '{';
  let separator = '';
  for (const [key, value] of Object.entries(answer)) {
    if (value === undefined) continue;
    text += `${separator}"${key}":`;
    separator = ',';
    if (Buffer.isBuffer(value)) {
      parts.push(Buffer.from(text), value);
      text = '';
    } else text += JSON.stringify(value);
  }
  return Buffer.concat([...parts, Buffer.from(`${text}}`)]);
}
