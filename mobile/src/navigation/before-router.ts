// On a phone, app/+native-intent.ts does this.
export {};
