export const bytesIn = value => new TextEncoder().encode(value).length;
