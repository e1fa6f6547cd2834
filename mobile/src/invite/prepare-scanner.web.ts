const overrides = { locateFile: (file: string) => `/${file}` };

/** Left alone, the browser's reader would fetch its WebAssembly from a CDN. */
export async function prepareScanner(): Promise<void> {
  const { prepareZXingModule } = await import("barcode-detector");
  prepareZXingModule({ overrides });
}
