declare module 'subset-font' {
  interface Options {
    targetFormat: 'truetype';
    keepFeatures: string[];
    preserveNameIds: number[];
  }
  export default function subsetFont(font: Buffer, text: string, options: Options): Promise<Buffer>;
}
