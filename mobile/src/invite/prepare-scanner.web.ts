import { prepareZXingModule } from "barcode-detector";

const overrides = { locateFile: (file: string) => `/${file}` };

/** Left alone, the browser's reader would fetch its WebAssembly from a CDN. */
export const prepareScanner = (): void => void prepareZXingModule({ overrides });
