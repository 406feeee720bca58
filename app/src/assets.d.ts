declare module '*.ttf' {
  /** An asset's number on phones, and its address in browsers. */
  const asset: string;
  export default asset;
}

declare module '*.wasm' {
  const address: string;
  export default address;
}
