declare module '*.html' {
  /** A Metro asset reference, for `Asset.fromModule`. */
  const assetId: number;
  export default assetId;
}
