/** A phone scans with its own system's reader. */
export const prepareScanner = async (): Promise<void> => undefined;
