// Only a browser needs this. On a phone, app/+native-intent.ts picks the first screen.
export {};
