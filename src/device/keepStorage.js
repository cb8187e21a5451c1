/** A phone never evicts an app's documents. */
export async function keepStorage() {}
