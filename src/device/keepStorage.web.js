/** Asks the browser not to evict the records when it runs short of space. It may say no. */
export const keepStorage = async () => navigator.storage.persist();
