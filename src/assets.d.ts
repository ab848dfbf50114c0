// Metro turns an imported image into its numeric asset id.
declare module '*.webp' {
  const assetId: number;
  export default assetId;
}
