/** Creates an error with a stable `code`, which the screens translate. */
export function createCodedError(code, message, details = null) {
  return Object.assign(new Error(message), { code, details });
}

/** Runs a storage operation, which then rejects with `storage_full` or `storage_failed` only. */
export async function wrapStorageErrors(operation) {
  try {
    return await operation();
  } catch (cause) {
    if (cause.code === 'storage_full') throw cause;
    throw Object.assign(createCodedError('storage_failed', cause.message), { cause });
  }
}

/** Returns the part of an error that can be stored and shown. */
export function serializeError(error) {
  return {
    code: error.code ?? 'unexpected',
    message: error.message,
    details: error.details ?? null,
  };
}
