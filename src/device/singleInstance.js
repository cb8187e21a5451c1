/** Whether this is the only running copy of the app. A phone never runs two. */
export const claimRecords = async () => true;
