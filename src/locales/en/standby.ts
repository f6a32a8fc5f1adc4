export const standby = {};
