// A closed browser tab cannot remind anyone, so reminders need the phone app.

export const permissionState = async () => "unavailable";
export const requestPermission = permissionState;

export async function schedule() {}
export async function cancel() {}
export async function cancelAll() {}
