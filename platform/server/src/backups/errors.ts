export class EtagMismatchError extends Error {
  constructor() {
    super('If-Match does not match the ETag of a stored object');
  }
}

export class QuotaExceededError extends Error {
  constructor() {
    super('the object would exceed the storage quota');
  }
}
